import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorDot } from '../../components/color/ColorDot';
import { Pill } from '../../components/Pill';
import { convertHsvToHex } from '../../domain/color';
import { areLedsOff } from '../../domain/ledState';
import { getLedSteps, LED_OFF_COLOR } from '../../domain/patterns/ledSteps';
import { useDeviceState } from '../../hooks/useDeviceState';
import { usePatternName } from '../../hooks/usePatternName';

const SWATCH_SIZE = 11;

function Swatch({ color }: { color: string }): ReactElement {
  return (
    <View testID="led-swatch">
      <ColorDot color={color} size={SWATCH_SIZE} />
    </View>
  );
}

export function LedPill({ deviceId }: { deviceId: string }): ReactElement | null {
  const { t } = useTranslation('home');
  const getPatternName = usePatternName();
  const ledState = useDeviceState(deviceId, state => state.ledState);
  const timerColor = useDeviceState(deviceId, state => state.timerState?.color.toUpperCase());

  if (ledState === null) {
    return null;
  }
  if (!timerColor && ledState.mode === 'pattern') {
    const colors = getLedSteps(ledState).flatMap(step => step.colors);
    const litColor = colors.find(color => color !== LED_OFF_COLOR);
    return (
      <Pill
        label={getPatternName(ledState.patternId)}
        leading={litColor && <Swatch color={litColor} />}
      />
    );
  }
  if (!timerColor && areLedsOff(ledState)) {
    return <Pill icon={LightbulbOff} label={t('ledsOff')} />;
  }
  const color = timerColor ?? convertHsvToHex(ledState);
  return <Pill isMono label={color} leading={<Swatch color={color} />} />;
}
