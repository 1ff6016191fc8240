import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { Tone } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconBox } from './IconBox';
import { Backdrop } from './overlay/Backdrop';
import { FADE_IN_STYLE, FADE_OUT } from './overlay/fade';
import { Overlay } from './overlay/Overlay';

export interface DialogContent {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

interface DialogProps extends DialogContent {
  isOpen: boolean;
  /** Called for the Android back button and the iOS escape gesture. */
  onClose: () => void;
  /** Also calls `onClose` for a tap outside the dialog. */
  isDismissible?: boolean;
  children?: ReactNode;
  /** The main action first. Two short actions share a row; otherwise they stack. */
  actions?: readonly ButtonProps[];
}

const MAX_INLINE_LABEL_LENGTH = 10;

export function Dialog({ isOpen, ...panelProps }: DialogProps): ReactElement | null {
  return isOpen ? (
    <Overlay kind="dialog" onRequestClose={panelProps.onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  ) : null;
}

function DialogPanel({
  title,
  message,
  icon,
  tone,
  onClose,
  isDismissible = false,
  children,
  actions = [],
}: Omit<DialogProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isInline =
    !isLargeText &&
    actions.length === 2 &&
    actions.every(({ label }) => label.length <= MAX_INLINE_LABEL_LENGTH);
  const margins = { marginTop: insets.top + spacing.md, marginBottom: insets.bottom + spacing.md };
  useAnnouncement(title);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Backdrop onPress={() => isDismissible && onClose()} />
      <Animated.View
        role="dialog"
        aria-label={title}
        exiting={FADE_OUT}
        style={[styles.panel, margins, FADE_IN_STYLE]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconBox icon={icon} tone={tone} size={44} />}
          <View style={styles.texts}>
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            {message ? <AppText tone="secondary">{message}</AppText> : null}
          </View>
          {children}
          {actions.length > 0 && (
            <View style={[styles.actions, isInline && styles.inlineActions]}>
              {actions.map(action => (
                <Button key={action.label} {...action} style={isInline && styles.inlineAction} />
              ))}
            </View>
          )}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
  },
  panel: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  content: { gap: 14, padding: spacing.page },
  texts: { gap: 6 },
  actions: { gap: 10, marginTop: spacing.xs },
  inlineActions: { flexDirection: 'row-reverse' },
  inlineAction: { flex: 1, paddingHorizontal: spacing.sm },
}));
