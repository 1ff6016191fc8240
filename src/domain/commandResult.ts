import type { ErrorCode } from '../contracts/frames';

export type CommandFailure =
  /** The relay or the device sent an error reply. */
  | { status: 'failed'; reason: 'refused'; code: ErrorCode | null; message: string | null }
  /** The socket closed before the reply arrived; the command may have been executed. */
  | { status: 'failed'; reason: 'disconnected' }
  /** The device was offline or locked, so the command was not sent. */
  | { status: 'failed'; reason: 'unavailable' }
  | { status: 'timedOut' };

export type CommandResult<Data = unknown> = { status: 'acked'; data: Data } | CommandFailure;

/** The latest command of a control, as the UI shows it. */
export type CommandState = { status: 'idle' } | { status: 'pending' } | CommandResult;

export const IDLE_COMMAND: CommandState = { status: 'idle' };
export const PENDING_COMMAND: CommandState = { status: 'pending' };
export const UNAVAILABLE_FAILURE: CommandFailure = { status: 'failed', reason: 'unavailable' };

export function isCommandFailure(command: CommandState): command is CommandFailure {
  return command.status === 'failed' || command.status === 'timedOut';
}

export function getErrorCode(command: CommandState): ErrorCode | null {
  return command.status === 'failed' && command.reason === 'refused' ? command.code : null;
}
