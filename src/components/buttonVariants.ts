import type { ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import type { TextTone } from './AppText';

export const BUTTON_TEXT_TONES = {
  primary: 'onPrimary',
  secondary: 'default',
  tinted: 'blue',
  destructive: 'red',
  danger: 'onPrimary',
  link: 'blue',
  card: 'default',
  plain: 'secondary',
} as const satisfies Record<string, TextTone>;

export type ButtonVariant = keyof typeof BUTTON_TEXT_TONES;

export const useButtonVariantStyles = createThemedStyles<Record<ButtonVariant, ViewStyle>>(
  ({ colors, tones, shadows }) => ({
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.fill },
    tinted: { backgroundColor: tones.blue.background },
    destructive: { backgroundColor: tones.red.background },
    danger: { backgroundColor: colors.danger },
    link: { paddingHorizontal: 0 },
    card: {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      boxShadow: shadows.control,
    },
    plain: {},
  }),
);
