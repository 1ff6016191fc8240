import { createTimerRunner } from '../../../../dev/mock-relay/display/timerRunner';
import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { createFakeAppStateMonitor } from '../../../../test/fakes/fakeMonitors';
import type { CommandPayload } from '../../../contracts/commands';
import type { CommandResult } from '../../../domain/commandResult';
import { createSyncState, type SyncState } from '../../../domain/timer/syncState';
import { DEFAULT_TIMER_CONFIG } from '../../../domain/timer/timerConfig';
import { getTimerView } from '../../../domain/timer/timerView';
import type { SendCommand } from '../../relay/relayClient';
import { createTimerSession } from '../timerSession';

export type Fault = 'none' | 'refused' | 'commandLost' | 'replyLost';

const REFUSAL: CommandResult = { status: 'failed', reason: 'refused', code: null, message: null };

/** A session and a display's timer, joined by two queues that a test empties when it chooses. */
export function createSimulatedLink() {
  const clock = createFakeClock();
  const appStateMonitor = createFakeAppStateMonitor();
  const toDisplay: (() => void)[] = [];
  const toPhone: (() => void)[] = [];
  const display = createTimerRunner(clock, publishState);
  const settings = { config: DEFAULT_TIMER_CONFIG, fault: 'none' as Fault };
  const sentPayloads: CommandPayload<'timerPhase'>[] = [];
  let state = createSyncState();

  function publishState(): void {
    const report = display.getState();
    toPhone.push(() => session.handleReport(report, false));
  }

  function executeTimerPhase(payload: CommandPayload<'timerPhase'>): void {
    if (payload.phase !== 'idle') {
      display.startRun(payload);
    } else if (display.getState()?.runId === payload.runId) {
      display.stopRun();
    }
  }

  function receiveGetInfo(reply: (result: CommandResult) => void): void {
    const timerState = display.getState();
    toPhone.push(() => {
      session.handleReport(timerState, false);
      reply({ status: 'acked', data: { timerState } });
    });
  }

  function receiveTimerPhase(
    payload: CommandPayload<'timerPhase'>,
    fault: Fault,
    reply: (result: CommandResult) => void,
  ): void {
    const failure: CommandResult = fault === 'refused' ? REFUSAL : { status: 'timedOut' };
    toPhone.push(() => reply(fault === 'none' ? { status: 'acked', data: undefined } : failure));
    if (fault === 'none' || fault === 'replyLost') {
      executeTimerPhase(payload);
      publishState();
    }
  }

  const sendCommand = ((_deviceId, type, payload, onResult?: (result: CommandResult) => void) =>
    new Promise<CommandResult>(resolve => {
      function reply(result: CommandResult): void {
        onResult?.(result);
        resolve(result);
      }
      if (type === 'getInfo') {
        toDisplay.push(() => receiveGetInfo(reply));
        return;
      }
      const timerPayload = payload as CommandPayload<'timerPhase'>;
      const { fault } = settings;
      sentPayloads.push(timerPayload);
      toDisplay.push(() => receiveTimerPhase(timerPayload, fault, reply));
    })) as SendCommand;

  const session = createTimerSession({
    deviceId: 'device',
    initialState: state,
    appStateMonitor,
    clock,
    sendCommand,
    canSend: () => true,
    getConfig: () => settings.config,
    restoreLeds: () => {},
    onChange: nextState => (state = nextState),
    onPhaseEnd: () => {},
  });

  return {
    appStateMonitor,
    clock,
    display,
    sentPayloads,
    session,
    settings,
    publishState,
    getState: (): SyncState => state,
    getView: () => getTimerView(state, clock.getTime()),
    deliverToDisplay: () => toDisplay.shift()?.(),
    deliverToPhone: () => toPhone.shift()?.(),
    stopOnDesktop(): void {
      display.stopRun();
      publishState();
    },
    async deliverAll(): Promise<void> {
      do {
        toDisplay.splice(0).forEach(deliver => deliver());
        toPhone.splice(0).forEach(deliver => deliver());
        await Promise.resolve();
      } while (toDisplay.length + toPhone.length > 0);
    },
  };
}

export type SimulatedLink = ReturnType<typeof createSimulatedLink>;
