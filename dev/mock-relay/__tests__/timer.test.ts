import { GREEN, setUpRelay } from './testClient';

function setUpTimer(overrides: object = {}) {
  const context = setUpRelay();
  context.client.sendCommand('timerPhase', {
    runId: 'run',
    phase: 'work',
    phaseEndsAt: '2030-01-01T00:00:00.000Z',
    remainingSec: 60,
    color: '#FF0000',
    scheduledPhases: [{ phase: 'break', durationSec: 30, color: '#0000FF' }],
    ...overrides,
  });
  return context;
}

it('counts remainingSec from receipt, whatever phaseEndsAt says', () => {
  const { clock, display } = setUpTimer();
  clock.advance(15_000);
  expect(display.getState().timerState?.remainingSec).toBe(45);
});

it('publishes the next scheduled phase by itself', () => {
  const { clock, client } = setUpTimer();
  clock.advance(60_000);
  expect(client.frames.at(-1)?.data).toMatchObject({
    timerState: { runId: 'run', phase: 'break', remainingSec: 30, color: '#0000FF' },
  });
});

it('ends the run after the last scheduled phase', () => {
  const { clock, display } = setUpTimer();
  clock.advance(90_000);
  expect(display.getState()).toMatchObject({ timerState: null, activeMode: 'design' });
});

it('does not advance while paused', () => {
  const { clock, display } = setUpTimer({ phase: 'paused', phaseEndsAt: null });
  clock.advance(600_000);
  expect(display.getState().timerState).toMatchObject({ phase: 'paused', remainingSec: 60 });
});

it('keeps running while the display is offline', () => {
  const { clock, display } = setUpTimer();
  display.setOnline(false);
  clock.advance(70_000);
  expect(display.getState().timerState).toMatchObject({ phase: 'break', remainingSec: 20 });
});

it('overrides a colour that is set during the run', () => {
  const { client, display } = setUpTimer();
  client.sendCommand('setSolid', GREEN);
  expect([display.getState().activeMode, display.getLedColor()]).toEqual(['timer', '#FF0000']);
});

it('applies a colour that was set during the run once it ends', () => {
  const { client, display } = setUpTimer();
  client.sendCommand('setSolid', GREEN);
  client.sendCommand('timerPhase', { runId: 'run', phase: 'idle' });
  expect([display.getState().activeMode, display.getLedColor()]).toEqual(['solid', '#00FF00']);
});

it('ignores idle for another run', () => {
  const { client, display } = setUpTimer();
  client.sendCommand('timerPhase', { runId: 'other', phase: 'idle' });
  expect(display.getState().timerState?.runId).toBe('run');
});
