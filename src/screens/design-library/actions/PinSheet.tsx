import Palette from 'lucide-react-native/icons/palette';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ColorPickerSheet } from '../../../components/color/ColorPickerSheet';
import { PresetSwatches } from '../../../components/color/PresetSwatches';
import { DesignThumbnail } from '../../../components/designs/DesignThumbnail';
import { DevicePreview } from '../../../components/device/DevicePreview';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/toast/useToast';
import type { Design } from '../../../domain/designs/design';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import { spacing } from '../../../theme/metrics';
import { usePinColor } from '../usePinColor';
import { suggestLedColor } from './suggestLedColor';

interface PinSheetProps {
  design: Design;
  onClose: () => void;
}

const PREVIEW_WIDTH = 112;

/** Pins `design` to Home, or changes the LED colour of its pin. */
export function PinSheet({ design, onClose }: PinSheetProps): ReactElement {
  const { id, deviceId, name } = design;
  const { t } = useTranslation(['designs', 'common']);
  const { quickStatuses } = useAppRuntime().designs;
  const { showSuccess } = useToast();
  const pinColor = usePinColor(design);
  const isPinned = pinColor !== null;
  const [color, setColor] = useState(pinColor ?? suggestLedColor(design.background));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function savePin(): Promise<void> {
    // After a failed write, the sheet stays open and keeps the chosen colour.
    if (await quickStatuses.pinDesign(deviceId, id, color)) {
      onClose();
      showSuccess(t('pin.done', { name }));
    }
  }

  return (
    <Sheet isOpen title={t(isPinned ? 'actions.changeColor' : 'actions.pin')} onClose={onClose}>
      <AppText tone="secondary">{t('pin.message', { name })}</AppText>
      <View style={styles.preview}>
        <DevicePreview width={PREVIEW_WIDTH} leds={color} label={t('pin.preview', { name, color })}>
          <DesignThumbnail design={design} />
        </DevicePreview>
      </View>
      <PresetSwatches selectedHex={color} onSelect={setColor} />
      <RowGroup variant="outlined">
        <Row
          icon={Palette}
          title={t('pin.customColor')}
          value={color}
          isValueMono
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <Button label={t(isPinned ? 'common:save' : 'actions.pin')} onPress={savePin} />
      <ColorPickerSheet
        isOpen={isPickerOpen}
        title={t('pin.customColor')}
        color={color}
        onSelect={setColor}
        onClose={() => setIsPickerOpen(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingVertical: spacing.lg },
});
