import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../theme/metrics';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  children: ReactNode;
  /** `outlined` is for sheets and dialogs, where a card would not stand out. */
  variant?: 'card' | 'outlined';
}

/** Puts a divider between its children. */
export function RowGroup({ children, variant = 'card' }: RowGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));

  return variant === 'card' ? (
    <Card isPadded={false}>{rows}</Card>
  ) : (
    <View style={styles.outlined}>{rows}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outlined: { borderWidth: 1, borderColor: colors.divider, borderRadius: radius.card },
}));
