import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  accessibilityLabel: string;
  /** Receives `value` with only the part that `mode` names replaced. */
  onChange(value: Date): void;
  /** Called when a picker that is a system dialog closes, after any `onChange`. */
  onClose(): void;
}

export interface DateTimePicker {
  /** `dialog`: mounting `PickerView` opens a system dialog. `inline`: the caller presents it. */
  presentation: 'dialog' | 'inline';
  PickerView: ComponentType<DateTimePickerProps>;
}
