import type { LedState } from '../../contracts/deviceState';
import type { SendRequest, SendStage } from '../../domain/designs/sendState';
import type { Content } from '../../services/designs/templateContent';

/** One attempt to display `content` on one device. */
export interface SendJob {
  deviceId: string;
  request: SendRequest;
  content: Content;
  /** Aborted on Cancel, by a newer send, and when the device is removed. */
  signal: AbortSignal;
  /** The request's `ledState`, unless the user has chosen a colour or a pattern since. */
  getLedState(): LedState | undefined;
  /** `fraction` covers the whole job, from 0 to 1. Omitted, it stays as it is. */
  reportProgress(stage: SendStage, fraction?: number): void;
}
