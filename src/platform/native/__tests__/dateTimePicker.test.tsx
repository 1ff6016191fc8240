import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../../dateTimePicker';
import { createNativeDateTimePicker } from '../dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const INITIAL_VALUE = new Date(2027, 0, 31, 9, 41);
const PICKED_VALUE = new Date(2028, 1, 29, 17, 5, 30);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_VALUE.getTime(), utcOffset: 0 } };

function renderPicker(platform: 'ios' | 'android', mode: DateTimePickerProps['mode'] = 'date') {
  Platform.OS = platform;
  const { PickerView } = createNativeDateTimePicker();
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  const props = { mode, value: INITIAL_VALUE, accessibilityLabel: 'Target', ...callbacks };
  const view = render(<PickerView {...props} />);
  return {
    ...callbacks,
    unmount: view.unmount,
    updateProps: (overrides: Partial<DateTimePickerProps>) =>
      view.rerender(<PickerView {...props} {...overrides} />),
  };
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  it.each([
    ['date', new Date(2028, 1, 29, 9, 41)],
    ['time', new Date(2027, 0, 31, 17, 5)],
  ] as const)('replaces only the %s', (mode, expectedValue) => {
    const { onChange } = renderPicker('ios', mode);
    jest.mocked(NativePicker).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_VALUE);
    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});

describe('on Android', () => {
  it('reports the picked value and closes', () => {
    const { onChange, onClose } = renderPicker('android');
    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_VALUE);
    expect(onChange).toHaveBeenCalledWith(new Date(2028, 1, 29, 9, 41));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes without a change on cancel', () => {
    const { onChange, onClose } = renderPicker('android');
    getDialogOptions()?.onDismiss?.();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes when the dialog cannot open', () => {
    const { onClose } = renderPicker('android');
    getDialogOptions()?.onError?.(new Error('E_NO_ACTIVITY'));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when its props change', () => {
    renderPicker('android').updateProps({ value: PICKED_VALUE, onChange: jest.fn() });
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('calls the latest onChange', () => {
    const onChange = jest.fn();
    renderPicker('android').updateProps({ onChange });
    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_VALUE);
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    renderPicker('android', 'time').unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
