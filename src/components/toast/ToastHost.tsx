import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  const isError = type === 'error';
  if (!text1) {
    return null;
  }

  // The library keeps a dismissed toast mounted off screen.
  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <Icon icon={isError ? CircleAlert : CircleCheck} tone={isError ? 'red' : 'green'} />
      <AppText role="alert" variant="label" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastCard {...params} />,
  error: params => <ToastCard {...params} />,
};

/** Keeps the title and the Back button visible above a toast. */
const HEADER_CLEARANCE = 64;

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    alignSelf: 'stretch',
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
    // The controls under a toast must keep working.
    pointerEvents: 'none',
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
