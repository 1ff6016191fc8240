import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ColorPicker } from '../../components/color/ColorPicker';
import { LedStrip } from '../../components/device/LedStrip';
import type { Hsv } from '../../contracts/deviceState';
import { areLedsOff, createSolidLedState, getLedColor } from '../../domain/ledState';
import { getLedSteps } from '../../domain/patterns/ledSteps';
import { useCanSend } from '../../hooks/useAvailability';
import { useDeviceState } from '../../hooks/useDeviceState';
import { sizes } from '../../theme/metrics';
import { useLedSelection } from './useLedSelection';
import { useStripWidth } from './useStripWidth';

/** Shown, disabled, for a display that has never reported its state. */
const UNKNOWN_LED_STATE = createSolidLedState({ h: 0, s: 0, v: 0 });

export function ColorPanel({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('leds');
  const canSend = useCanSend(deviceId);
  const ledState = useDeviceState(deviceId, state => state.ledState) ?? UNKNOWN_LED_STATE;
  const selection = useLedSelection(deviceId);
  const stripWidth = useStripWidth();
  const color = getLedColor(ledState);
  const isSolid = ledState.mode === 'solid';
  const isOff = areLedsOff(ledState);

  function selectColor(hsv: Hsv): void {
    selection.select(createSolidLedState(hsv));
  }

  return (
    <Card>
      <ColorPicker
        value={color}
        isActive={isSolid}
        isDisabled={!canSend}
        onChange={selectColor}
        onDragStart={selection.beginDrag}
        onDragEnd={selection.endDrag}
        preview={<LedStrip leds={getLedSteps(ledState)} width={stripWidth} />}
        accessory={
          <Button
            label={t(isOff ? 'turnOn' : 'turnOff')}
            variant={isOff ? 'tinted' : 'secondary'}
            isCompact
            isDisabled={!canSend}
            onPress={() => selectColor({ ...color, v: isOff ? 100 : 0 })}
            style={styles.power}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  power: { minWidth: sizes.input, minHeight: sizes.input },
});
