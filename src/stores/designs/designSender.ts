import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  CANCELLED_SEND,
  type SendRequest,
  type SendResult,
  type SendState,
} from '../../domain/designs/sendState';
import type { Content } from '../../services/designs/templateContent';
import type { LedRequest } from '../../services/relay/deviceControls';
import type { AppCore } from '../core/appCore';
import type { SendJob } from './sendJob';
import type { SendPipeline } from './sendPipeline';

export interface DesignSenderState {
  /** By device ID. Absent unless a send is running or has failed. */
  sends: Record<string, SendState>;
}

/** Runs at most one send per device. No promise rejects. */
export interface DesignSender {
  store: StoreApi<DesignSenderState>;
  /** Supersedes the device's previous send. */
  sendContent(deviceId: string, request: SendRequest): Promise<SendResult>;
  /** Repeats the failed send, with the design as it is saved now. */
  retrySend(deviceId: string, changes?: Partial<SendRequest>): Promise<SendResult>;
  /** Stops a running send, or dismisses a failed one. */
  cancelSend(deviceId: string): void;
}

export function createDesignSender(
  core: AppCore,
  runPipeline: SendPipeline,
  resolveContent: (request: SendRequest) => Content | null,
): DesignSender {
  const store = createStore<DesignSenderState>(() => ({ sends: {} }));
  const attempts = new Map<string, { request: SendRequest; controller: AbortController }>();

  function setSendState(deviceId: string, state: SendState): void {
    const { sends } = store.getState();
    if (!isEqual(sends[deviceId], state)) {
      store.setState({ sends: { ...sends, [deviceId]: state } });
    }
  }

  function getLedRequest(deviceId: string): LedRequest | undefined {
    return core.controls.store.getState().controls[deviceId]?.led?.value;
  }

  function cancelSend(deviceId: string): void {
    attempts.get(deviceId)?.controller.abort();
    attempts.delete(deviceId);
    store.setState(state => ({ sends: omit(state.sends, [deviceId]) }));
  }

  async function sendContent(deviceId: string, request: SendRequest): Promise<SendResult> {
    cancelSend(deviceId);
    const content = resolveContent(request);
    if (content === null) {
      return CANCELLED_SEND;
    }
    const controller = new AbortController();
    const { signal } = controller;
    attempts.set(deviceId, { request, controller });

    const subject = { contentId: request.contentId, name: content.name };
    let percent = 0;
    const reportProgress: SendJob['reportProgress'] = (stage, fraction) => {
      percent = fraction === undefined ? percent : Math.floor(fraction * 100);
      if (!signal.aborted) {
        setSendState(deviceId, { ...subject, status: 'sending', stage, percent });
      }
    };
    reportProgress('rendering', 0);

    const initialLedRequest = getLedRequest(deviceId);
    const getLedState: SendJob['getLedState'] = () => {
      const latest = getLedRequest(deviceId);
      const isSuperseded = latest !== initialLedRequest && latest?.preserveActiveMode === false;
      return isSuperseded ? undefined : request.ledState;
    };

    // A pipeline that waits for a reply can take 10 s to notice the abort.
    const result = await Promise.race([
      runPipeline({ deviceId, request, content, signal, getLedState, reportProgress }),
      new Promise<null>(resolve => signal.addEventListener('abort', () => resolve(null))),
    ]);
    if (result === null || signal.aborted) {
      return CANCELLED_SEND;
    }
    if (result.status === 'failed') {
      setSendState(deviceId, { ...subject, ...result });
    } else {
      cancelSend(deviceId);
    }
    return result;
  }

  core.events.on('deviceRemoved', ({ deviceId }) => cancelSend(deviceId));
  core.addCleanup(() => attempts.forEach(({ controller }) => controller.abort()));

  return {
    store,
    sendContent,
    async retrySend(deviceId, changes) {
      const request = attempts.get(deviceId)?.request;
      return request === undefined
        ? CANCELLED_SEND
        : sendContent(deviceId, { ...request, ...changes });
    },
    cancelSend,
  };
}
