import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/metrics';

interface ColorDotProps {
  color: string;
  size?: number;
}

/** Decorative. Its border keeps white and black visible on any surface. */
export function ColorDot({ color, size = 26 }: ColorDotProps): ReactElement {
  return <View style={[useStyles().dot, { width: size, height: size, backgroundColor: color }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: { borderWidth: 1, borderColor: colors.swatchBorder, borderRadius: radius.pill },
}));
