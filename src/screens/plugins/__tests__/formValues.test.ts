import type { DefaultContext } from '../../../components/plugins/plugin';
import { marqueePlugin } from '../../../components/plugins/definitions/marquee';
import { getFormValues } from '../formValues';

const CONTEXT: DefaultContext = {
  time: 0,
  localeProvider: {
    uses24HourClock: () => true,
    getTemperatureUnit: () => 'C',
    getCurrency: () => 'GBP',
  },
};

it('keeps text that is not valid yet', () => {
  expect(getFormValues(marqueePlugin, { text: '  ', speed: 3 }, CONTEXT).text).toBe('  ');
});

it('replaces a value that its control cannot show with the default', () => {
  expect(getFormValues(marqueePlugin, { text: 7, speed: 99 }, CONTEXT)).toEqual({
    text: '',
    speed: 5,
  });
});

it('drops a setting that the plugin does not have', () => {
  expect(getFormValues(marqueePlugin, { color: 'red' }, CONTEXT)).not.toHaveProperty('color');
});
