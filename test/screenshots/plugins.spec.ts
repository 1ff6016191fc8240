import { kebabCase } from 'es-toolkit/string';

import { test } from './support/fixtures';
import { LONG_NAMES } from './support/sampleData';

/** The text to enter in each plugin's fields before it is shown. */
const PLUGIN_INPUTS: Record<string, Record<string, string>> = {
  'Digital clock': {},
  'Analog clock': {},
  'Lunar phase': {},
  Weather: { City: 'London' },
  'Bitcoin price': {},
  'Stock price': { Symbol: 'AAPL' },
  'Microsoft Teams': {},
  Countdown: { Label: 'Launch' },
  'Scrolling text': { Message: 'On a call until 3' },
  'Days since': { Label: 'The last outage' },
};

test('every plugin', async ({ app, capture }) => {
  await app.launch();
  await app.press(/^Plugins/);
  await capture('list');
  for (const [name, inputs] of Object.entries(PLUGIN_INPUTS)) {
    await app.openSheet(new RegExp(`^${name},`));
    for (const [label, text] of Object.entries(inputs)) {
      await app.type(label, text);
    }
    await app.press('Show on device');
    await capture(kebabCase(name));
    await app.closeSheet();
  }
  await app.scrollToEnd();
  await capture('end');
});

test('failures', async ({ app, capture, captureTimeout, captureUnavailable }) => {
  await app.launch();
  await app.press(/^Plugins/);
  await app.openSheet(/^Stock price/);
  await capture('sheet-empty');
  await app.type('Symbol', 'ZZZZ');
  await app.press('Show on device');
  await capture('sheet-unknown-symbol');
  await app.type('Symbol', 'AAPL');
  await captureTimeout(() => app.press('Show on device'), 'sheet-');
  await app.press('Retry');
  await app.waitForText('Showing on');
  await captureUnavailable('sheet-');
});

test('availability', async ({ app, captureUnavailable }) => {
  await app.launch();
  await app.press(/^Plugins/);
  await captureUnavailable();
});

for (const { suffix, nickname, designName } of LONG_NAMES) {
  test(suffix, async ({ app, capture }) => {
    await app.launch({ nicknames: [nickname, 'Studio'] });
    await app.press(/^Plugins/);
    await app.openSheet(/^Countdown/);
    await app.type('Label', designName);
    await app.press('Show on device');
    await capture(`sheet-${suffix}`);
    await app.closeSheet();
    await capture(suffix);
  });
}
