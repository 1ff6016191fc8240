/** The ends of the saturation and value gradients. */
export const pickerColors = { white: '#FFFFFF', black: '#000000' };

/** Seven 44-point swatches fill one row. `name` is a key in the `colorPicker` namespace. */
export const PICKER_PRESETS = [
  { name: 'red', hex: '#FF0000' },
  { name: 'orange', hex: '#FF8000' },
  { name: 'yellow', hex: '#FFD500' },
  { name: 'green', hex: '#00FF00' },
  { name: 'blue', hex: '#0055FF' },
  { name: 'purple', hex: '#AA00FF' },
  { name: 'white', hex: '#FFFFFF' },
] as const;
