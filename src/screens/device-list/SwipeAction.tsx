import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Tone } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface SwipeActionProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
  onPress: () => void;
}

export function SwipeAction({ icon, label, tone, onPress }: SwipeActionProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.action, { backgroundColor }]}>
      <Icon icon={icon} tone={tone} />
      <AppText variant="smallStrong" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
});
