import type { LedState } from '../../contracts/deviceState';
import type { ErrorCode } from '../../contracts/frames';
import { getErrorCode, type CommandFailure } from '../commandResult';
import type { Reductions } from './cachedImage';

export interface SendRequest {
  /** A design ID or a `TemplateId`. */
  contentId: string;
  /** The line that makes this a timed status. */
  untilText?: string;
  /** Omitted to keep the LEDs as they are. */
  ledState?: LedState;
  /** The user has agreed to delete the previous revision before the upload. */
  replacesPrevious?: boolean;
}

export interface StorageShortage {
  sizeBytes: number;
  freeBytes: number;
}

export type SendFailure =
  | { type: 'command'; failure: CommandFailure }
  /** The file is displayed, but the LEDs are off. */
  | { type: 'ledRestore'; failure: CommandFailure }
  | ({ type: 'storageFull' } & StorageShortage)
  /** The file fits only when the previous revision is deleted first. */
  | ({ type: 'replacementRequired' } & StorageShortage)
  /** An image of the design is missing or damaged. */
  | { type: 'sourceImage' }
  /** The phone could not write or read the output. */
  | { type: 'phoneStorage' };

/** `showing` starts when `showFile` is sent, and cannot be cancelled. */
export type SendStage = 'rendering' | 'uploading' | 'showing';

export type SendState = { contentId: string; name: string } & (
  | { status: 'sending'; stage: SendStage; percent: number }
  | { status: 'failed'; failure: SendFailure }
);

/** A send that a newer one superseded counts as cancelled. */
export type SendResult =
  | { status: 'shown'; name: string; reductions: Reductions }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: SendFailure };

export const CANCELLED_SEND: SendResult = { status: 'cancelled' };

export function getSendErrorCode(failure: SendFailure): ErrorCode | null {
  return failure.type === 'command' ? getErrorCode(failure.failure) : null;
}
