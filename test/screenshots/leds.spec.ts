import { test } from './support/fixtures';
import { LONG_NAMES } from './support/sampleData';

test('color', async ({ app, capture, captureTimeout, captureUnavailable }) => {
  await app.launch();
  await app.press(/^LEDs/);
  await capture('color');
  await app.type('Hex colour', '#12');
  await app.find('Hex colour', 'textbox').blur();
  await capture('invalid-hex');
  await captureTimeout(() => app.select('radio', 'Green'));
  await app.press('Off');
  await capture('off');
  await app.press('On');
  await app.waitForText('Showing on');
  await captureUnavailable();
});

test('patterns', async ({ app, capture, captureTimeout, captureUnavailable }) => {
  await app.launch();
  await app.press(/^LEDs/);
  await app.select('tab', 'Patterns');
  await app.press(/^Police classic/);
  await capture('patterns');
  await captureTimeout(() => app.press(/^Police sweep/), 'patterns-');
  await app.press('Retry');
  await app.scrollToEnd();
  await capture('patterns-end');
  await app.type('Search patterns', 'Volcano');
  await capture('patterns-no-results');
  await app.press('Show all patterns');
  await captureUnavailable('patterns-');
});

for (const { suffix, nickname } of LONG_NAMES) {
  test(suffix, async ({ app, capture }) => {
    await app.launch({ nicknames: [nickname, 'Studio'] });
    await app.press(/^LEDs/);
    await app.select('radio', 'Purple');
    await app.scrollToEnd();
    await capture(suffix);
  });
}
