import { test } from './support/fixtures';
import { LONG_NAMES } from './support/sampleData';

test('running', async ({ app, capture, captureUnavailable }) => {
  await app.launch();
  await app.press(/^Focus Timer/);
  await capture('idle');
  await app.press('Start', 'Skip');
  await capture('break');
  await app.press('Skip', 'Pause');
  await capture('paused');
  await app.press('Resume');
  await captureUnavailable();
});

test('failures', async ({ app, capture, captureTimeout }) => {
  await app.launch({ settings: { notifications: 'denied' } });
  await app.press(/^Focus Timer/);
  await captureTimeout(() => app.press('Start'));
  await app.press('Retry');
  await capture('notifications-denied');
});

test('settings', async ({ app, capture }) => {
  await app.launch();
  await app.press(/^Focus Timer/);
  await app.scrollToEnd();
  await capture('end');
  await app.press(/^Long break every/);
  await capture('rounds-sheet');
  await app.closeSheet();
  await app.press(/^Work,/);
  await capture('phase-sheet');
  await app.type('Minutes', '500');
  await app.press('Save');
  await capture('phase-sheet-invalid');
  await app.closeSheet();
  await capture('discard');
});

for (const { suffix, nickname } of LONG_NAMES) {
  test(`a run from another phone, ${suffix}`, async ({ app, capture }) => {
    await app.launch({ nicknames: [nickname, 'Studio'] });
    app.display.startTimer({
      runId: 'other-phone',
      phase: 'longBreak',
      remainingSec: 7200,
      color: '#2563EB',
      scheduledPhases: [],
    });
    await app.press(/^Focus Timer/);
    await capture(`foreign-run-${suffix}`);
  });
}
