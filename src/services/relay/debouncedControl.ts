import { debounce } from 'es-toolkit/function';

import {
  IDLE_COMMAND,
  isCommandFailure,
  PENDING_COMMAND,
  type CommandResult,
  type CommandState,
} from '../../domain/commandResult';

export const DEBOUNCE_MS = 300;

export interface ControlState<Value> {
  /** The latest requested value. After a failure, it is the value that Retry sends. */
  value: Value;
  /** True while the UI must show `value` instead of the confirmed state. */
  isOverriding: boolean;
  /** A debounced change counts as pending. */
  command: CommandState;
}

export interface DebouncedControl<Value> {
  changeValue(value: Value): void;
  /** Sends `value` without the debounce. It supersedes any earlier change. */
  sendValue(value: Value): Promise<CommandResult>;
  /** Sends the latest value again if its command failed. */
  retry(): void;
  flush(): void;
  beginDrag(currentValue: Value): void;
  endDrag(): void;
  isDragging(): boolean;
  handleDeviceState(): void;
  dispose(): void;
}

/** Last-write-wins delivery of one control's value. */
export function createDebouncedControl<Value>(
  send: (value: Value, onResult: (result: CommandResult) => void) => Promise<CommandResult>,
  onChange: (state: ControlState<Value>) => void,
): DebouncedControl<Value> {
  let latest: { value: Value; command: CommandState } | null = null;
  let isDragging = false;
  // The reply precedes the state that it causes; until then the confirmed value is still the old one.
  let isAwaitingState = false;

  function publishState(): void {
    if (latest !== null) {
      const isOverriding = isDragging || isAwaitingState || latest.command.status === 'pending';
      onChange({ ...latest, isOverriding });
    }
  }

  function recordRequest(value: Value): void {
    latest = { value, command: PENDING_COMMAND };
    publishState();
  }

  function sendLatest(value: Value): Promise<CommandResult> {
    const request = latest;
    return send(value, result => {
      const isSuperseded = request !== latest;
      if (!isSuperseded) {
        latest = { value, command: result };
        isAwaitingState = result.status === 'acked';
        publishState();
      }
    });
  }

  const sendDebounced = debounce(sendLatest, DEBOUNCE_MS);

  function sendValue(value: Value): Promise<CommandResult> {
    sendDebounced.cancel();
    recordRequest(value);
    return sendLatest(value);
  }

  return {
    changeValue(value) {
      recordRequest(value);
      sendDebounced(value);
    },
    sendValue,
    retry() {
      if (latest !== null && isCommandFailure(latest.command)) {
        void sendValue(latest.value);
      }
    },
    flush: sendDebounced.flush,
    beginDrag(currentValue) {
      isDragging = true;
      if (latest === null || isCommandFailure(latest.command)) {
        latest = { value: currentValue, command: IDLE_COMMAND };
      } else if (latest.command.status !== 'pending' && !isAwaitingState) {
        latest = { ...latest, value: currentValue };
      }
      publishState();
    },
    endDrag() {
      isDragging = false;
      publishState();
    },
    isDragging: () => isDragging,
    handleDeviceState() {
      if (isAwaitingState) {
        isAwaitingState = false;
        publishState();
      }
    },
    dispose() {
      sendDebounced.cancel();
      latest = null;
    },
  };
}
