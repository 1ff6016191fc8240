import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconBoxProps {
  icon?: LucideIcon;
  /** Shown instead of an icon, such as a step number. */
  text?: string;
  tone?: Tone;
  size?: number;
}

const DEFAULT_SIZE = 36;

export function IconBox({
  icon,
  text,
  tone = 'blue',
  size = DEFAULT_SIZE,
}: IconBoxProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  const borderRadius = (radius.iconBox * size) / DEFAULT_SIZE;

  return (
    <View style={[styles.box, { width: size, height: size, borderRadius, backgroundColor }]}>
      {icon ? (
        <Icon icon={icon} size={Math.round(size * 0.53)} tone={tone} />
      ) : (
        <AppText variant="bodyStrong" tone={tone} maxFontSizeMultiplier={1.4}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
