import { test } from './support/fixtures';

test('first run and help', async ({ app, capture }) => {
  await app.launch({ nicknames: [] });
  await capture('first-run');
  await app.press('Help');
  await capture('help');
  await app.scrollToEnd();
  await capture('help-end');
});
