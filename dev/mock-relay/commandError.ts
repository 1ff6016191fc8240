import type { ErrorCode } from '../../src/contracts/frames';

/** Becomes an error reply. The app may show `message` to the user. */
export class CommandError extends Error {
  constructor(readonly code: ErrorCode | null, message: string) {
    super(message);
  }
}
