import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

interface StatusDotProps extends Pick<ViewProps, 'testID'> {
  status: 'online' | 'offline' | 'warning';
}

/** Decorative: always pair it with text that names the status. */
export function StatusDot({ status, testID }: StatusDotProps): ReactElement {
  const styles = useStyles();
  return <View testID={testID} style={[styles.dot, styles[status]]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: { width: 8, height: 8, borderRadius: 4 },
  online: { backgroundColor: colors.online },
  offline: { backgroundColor: colors.offline },
  warning: { backgroundColor: colors.warning },
}));
