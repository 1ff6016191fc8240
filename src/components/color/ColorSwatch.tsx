import type { ReactElement } from 'react';

import { ColorDot } from './ColorDot';
import { SWATCH_SIZE, SwatchButton } from './SwatchButton';

interface ColorSwatchProps {
  color: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ColorSwatch({ color, ...buttonProps }: ColorSwatchProps): ReactElement {
  return (
    <SwatchButton role="radio" aria-checked={buttonProps.isSelected} {...buttonProps}>
      <ColorDot color={color} size={SWATCH_SIZE} />
    </SwatchButton>
  );
}
