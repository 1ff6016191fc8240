import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/actions';
import { renderComponent } from '../../../../test/support/renderComponent';
import { DateTimeField } from '../DateTimeField';

const VALUE = new Date(2027, 0, 23, 14).getTime();
const PICKED_DATE = new Date(2027, 0, 23, 15, 30);

it('names its date and time buttons after the field', () => {
  renderComponent(
    <DateTimeField label="Ends" mode="dateTime" value={VALUE} onChange={jest.fn()} />,
  );
  expect(screen.getByRole('button', { name: 'Ends date, 23 Jan 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ends time, 14:00' })).toBeOnTheScreen();
});

it('reports the picked value', async () => {
  const onChange = jest.fn();
  const { dateTimePicker } = renderComponent(
    <DateTimeField label="Until" mode="time" value={VALUE} onChange={onChange} />,
  );
  await pressButton('Until, 14:00');
  act(() => dateTimePicker.pickValue(PICKED_DATE));
  expect(onChange).toHaveBeenCalledWith(PICKED_DATE.getTime());
});

it.each(['Done', 'Until, 14:00'])('closes an inline picker with the button "%s"', async name => {
  const { dateTimePicker } = renderComponent(
    <DateTimeField label="Until" mode="time" value={VALUE} onChange={jest.fn()} />,
  );
  await pressButton('Until, 14:00');
  await pressButton(name);
  expect(() => dateTimePicker.pickValue(PICKED_DATE)).toThrow('requires an open picker');
});
