import { useEffect } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../../src/platform/dateTimePicker';

export interface FakeDateTimePicker extends DateTimePicker {
  /** Chooses `value` in the open picker. A dialog then closes; an inline picker stays open. */
  pickValue(value: Date): void;
}

export function createFakeDateTimePicker(): FakeDateTimePicker {
  const presentation = Platform.OS === 'android' ? 'dialog' : 'inline';
  let openProps: DateTimePickerProps | null = null;

  function PickerView(props: DateTimePickerProps): null {
    useEffect(() => {
      openProps = props;
      return () => {
        openProps = null;
      };
    });
    return null;
  }

  return {
    presentation,
    PickerView,
    pickValue(value) {
      if (openProps === null) {
        throw new Error('pickValue requires an open picker.');
      }
      const { onChange, onClose } = openProps;
      onChange(value);
      if (presentation === 'dialog') {
        onClose();
      }
    },
  };
}
