import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius } from '../../../theme/metrics';

/** Decorative. It sits on the tile's corner, so that the ring's colour is not the only signal. */
export function TileBadge({ isError }: { isError: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isError && styles.error]}>
      <Icon icon={isError ? X : Check} size={12} tone="onPrimary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  error: { backgroundColor: colors.danger },
}));
