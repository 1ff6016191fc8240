import { test } from './support/fixtures';

test('about and licenses', async ({ app, capture }) => {
  await app.launch();
  await app.press(/^Device,/, /^About Glowsign/);
  await capture('about');
  await app.press('Open-source licences');
  await capture('licenses');
});
