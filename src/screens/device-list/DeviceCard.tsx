import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card } from '../../components/Card';
import { DeviceSummary } from '../../components/device/DeviceSummary';
import { useDeviceActions } from '../../components/device/useDeviceActions';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useDeviceLabel } from '../../hooks/useDeviceLabel';
import { SwipeAction } from './SwipeAction';
import { SwipeActions } from './SwipeActions';

interface DeviceCardProps {
  deviceId: string;
  onPress: () => void;
}

/** Below this width, a smaller preview keeps the status on one line. */
const NARROW_WINDOW_WIDTH = 360;

export function DeviceCard({ deviceId, onPress }: DeviceCardProps): ReactElement {
  const { t } = useTranslation('devices');
  const { promptRename, confirmRemoval } = useDeviceActions(deviceId);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  const actions = [
    { name: 'rename', label: t('rename.action'), icon: Pencil, tone: 'blue', run: promptRename },
    { name: 'remove', label: t('remove.action'), icon: Trash2, tone: 'red', run: confirmRemoval },
  ] as const;

  function runAction(actionName: string): void {
    swipeable.current?.close();
    void actions.find(({ name }) => name === actionName)?.run();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.swipeable}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      renderRightActions={progress => (
        <SwipeActions progress={progress} isOpen={isOpen}>
          {actions.map(({ name, label, icon, tone }) => (
            <SwipeAction
              key={name}
              label={label}
              icon={icon}
              tone={tone}
              onPress={() => runAction(name)}
            />
          ))}
        </SwipeActions>
      )}
    >
      <Touchable
        label={useDeviceLabel(deviceId)}
        onPress={isOpen ? undefined : onPress}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={event => runAction(event.nativeEvent.actionName)}
      >
        <Card isPadded={false}>
          <DeviceSummary
            deviceId={deviceId}
            previewWidth={isNarrow ? 44 : 60}
            trailing={<Icon icon={ChevronRight} size={18} tone="secondary" />}
          />
        </Card>
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The default clips the card's shadow and the part of the card that is swiped into the margin.
  swipeable: { overflow: 'visible' },
});
