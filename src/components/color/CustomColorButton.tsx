import type { ReactElement } from 'react';

import { HueRing } from './HueRing';
import { SWATCH_SIZE, SwatchButton } from './SwatchButton';

interface CustomColorButtonProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
}

/** A rainbow swatch that opens the colour picker. */
export function CustomColorButton({
  isSelected = false,
  ...buttonProps
}: CustomColorButtonProps): ReactElement {
  return (
    <SwatchButton isSelected={isSelected} aria-selected={isSelected} {...buttonProps}>
      <HueRing size={SWATCH_SIZE} thickness={SWATCH_SIZE / 3} />
    </SwatchButton>
  );
}
