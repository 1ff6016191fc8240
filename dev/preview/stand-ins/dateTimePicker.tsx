import moment from 'moment';
import type { ReactElement } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '../../../src/platform/dateTimePicker';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function PickerView(props: DateTimePickerProps): ReactElement {
  const { mode, value, accessibilityLabel, onChange } = props;

  function handleInput(text: string): void {
    const picked = moment(text, INPUT_FORMATS[mode], true);
    // The input is empty while one of its parts is being typed.
    if (picked.isValid()) {
      const changes =
        mode === 'date'
          ? { year: picked.year(), month: picked.month(), date: picked.date() }
          : { hour: picked.hour(), minute: picked.minute() };
      onChange(moment(value).set(changes).toDate());
    }
  }

  return (
    <input
      key={mode}
      className="date-time-picker"
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={moment(value).format(INPUT_FORMATS[mode])}
      onChange={event => handleInput(event.target.value)}
    />
  );
}

export const dateTimePicker: DateTimePicker = { presentation: 'inline', PickerView };
