import type { ViewProps } from 'react-native';

interface AdjustableOptions {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  isDisabled?: boolean;
  onAdjust: (direction: 1 | -1) => void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that let a screen reader change a value by swiping up or down. */
export function getAdjustableProps(options: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    // `role` has no `adjustable` value.
    accessibilityRole: 'adjustable',
    'aria-label': options.label,
    'aria-disabled': options.isDisabled,
    'aria-valuemin': options.min,
    'aria-valuemax': options.max,
    'aria-valuenow': Math.round(options.value),
    'aria-valuetext': options.valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (!options.isDisabled) {
        options.onAdjust(actionName === 'increment' ? 1 : -1);
      }
    },
  };
}
