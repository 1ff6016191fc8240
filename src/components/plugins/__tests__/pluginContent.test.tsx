import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/support/renderComponent';
import { bitcoinPlugin } from '../definitions/bitcoin';
import { countdownPlugin } from '../definitions/countdown';
import { daysSincePlugin } from '../definitions/daysSince';
import { weatherPlugin } from '../definitions/weather';

const LONDON = { city: 'London', units: 'C' } as const;

it('shows a price whose currency code is malformed', () => {
  const pluginData = { price: 12.5, currency: 'GBp?', changePercent: 0 };
  renderComponent(<bitcoinPlugin.Content settings={{ currency: 'GBP' }} pluginData={pluginData} />);
  expect(screen.getByText('12.50')).toBeOnTheScreen();
});

it('shows a placeholder for malformed data', () => {
  renderComponent(<weatherPlugin.Content settings={LONDON} pluginData={{ temperature: 'mild' }} />);
  expect(screen.getByText('No data yet')).toBeOnTheScreen();
});

it('shows the first three days of a longer forecast', () => {
  const forecast = [12, 13, 14, 15].map(day => ({
    date: `2027-01-${day}`,
    high: 9,
    low: 2,
    condition: 'rain',
  }));
  const pluginData = { temperature: 7, condition: 'fog', forecast };
  renderComponent(<weatherPlugin.Content settings={LONDON} pluginData={pluginData} />);
  const weekdays = screen.getAllByText(/^(Tue|Wed|Thu|Fri)$/).map(text => text.props.children);
  expect(weekdays).toEqual(['Tue', 'Wed', 'Thu']);
});

it('shows 0 days for a start date that is still ahead on the phone', () => {
  renderComponent(<daysSincePlugin.Content settings={{ label: '', start: '2027-01-13' }} />);
  expect(screen.getByText('0')).toBeOnTheScreen();
});

it('ends the countdown when its target is reached', () => {
  const settings = { label: 'Launch', target: '2027-01-11T09:41:02.000Z' };
  const { clock } = renderComponent(<countdownPlugin.Content settings={settings} />);
  act(() => clock.advance(2000));
  expect(screen.getByText('Time’s up')).toBeOnTheScreen();
});
