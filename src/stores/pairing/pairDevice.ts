import { getErrorCode, type CommandFailure } from '../../domain/commandResult';
import { CONNECT_TIMEOUT_MS } from '../../services/relay/connection';
import type { AppCore } from '../core/appCore';

export type PairingFailure =
  | { status: 'notFound' | 'noReply' | 'noNetwork' | 'storageFailed' }
  | { status: 'refused'; message: string | null };

export type PairingResult =
  | { status: 'paired' }
  | { status: 'alreadyPaired' }
  | { status: 'cancelled' }
  | PairingFailure;

/** Resolves when the current connection attempt has ended, or after its timeout. */
function waitForConnectionAttempt({ foregroundClock, relay }: AppCore): Promise<void> {
  return new Promise(resolve => {
    const cancelTimeout = foregroundClock.startTimer(finishWaiting, CONNECT_TIMEOUT_MS);
    function finishWaiting(): void {
      cancelTimeout();
      relay.events.off('open', finishWaiting);
      relay.events.off('close', finishWaiting);
      resolve();
    }
    relay.events.on('open', finishWaiting);
    relay.events.on('close', finishWaiting);
  });
}

function convertToPairingFailure(failure: CommandFailure): PairingFailure {
  if (failure.status === 'timedOut' || failure.reason !== 'refused') {
    return { status: 'noReply' };
  }
  return getErrorCode(failure) === 'unknownDevice'
    ? { status: 'notFound' }
    : { status: 'refused', message: failure.message };
}

function createDefaultNickname({ devices, i18n }: AppCore): string {
  const nicknames = devices.listDevices().map(({ nickname }) => nickname);
  let nickname = i18n.t('pairing:defaultNickname');
  for (let number = 2; nicknames.includes(nickname); number += 1) {
    nickname = i18n.t('pairing:numberedNickname', { number });
  }
  return nickname;
}

/** Sends one `hello` and stores the device only when the relay knows it and `signal` is not aborted. */
export async function pairDevice(
  core: AppCore,
  deviceId: string,
  nickname: string,
  signal: AbortSignal,
): Promise<PairingResult> {
  const { availability, devices, relay } = core;
  if (devices.isPaired(deviceId)) {
    return { status: 'alreadyPaired' };
  }
  if (!availability.store.getState().hasNetwork) {
    return { status: 'noNetwork' };
  }
  if (!relay.isOpen()) {
    relay.reconnect();
    await waitForConnectionAttempt(core);
  }

  const result = await relay.sendCommand(deviceId, 'hello', {});
  if (signal.aborted) {
    return { status: 'cancelled' };
  }
  if (result.status !== 'acked') {
    return convertToPairingFailure(result);
  }
  const report = result.data;
  if (
    !(await devices.addDevice(deviceId, nickname.trim() || createDefaultNickname(core), report))
  ) {
    return { status: 'storageFailed' };
  }
  // The reply arrived before the device had a session, so it is delivered to the session now.
  if (relay.isOpen()) {
    relay.events.emit('deviceEvent', { deviceId, event: 'state', data: report });
  }
  return { status: 'paired' };
}
