import { replyDataSchemas, type CommandType } from '../../contracts/commands';
import { errorDataSchema, type ReplyFrame } from '../../contracts/frames';
import type { CommandResult } from '../../domain/commandResult';
import type { CancelTimer } from '../../platform/clock';
import type { ForegroundClock } from '../foregroundClock';

export const COMMAND_TIMEOUT_MS = 10_000;

export interface CommandTracker {
  /** `onResult` is called exactly once. */
  trackCommand(
    commandId: string,
    type: CommandType,
    onResult: (result: CommandResult) => void,
  ): void;
  /** Ignores a reply that is unknown, late, duplicated or has invalid data. */
  handleReply(reply: ReplyFrame): void;
  failPendingCommands(): void;
}

interface PendingCommand {
  type: CommandType;
  onResult(result: CommandResult): void;
  cancelTimeout: CancelTimer;
}

function convertReplyToResult(type: CommandType, reply: ReplyFrame): CommandResult | null {
  if (reply.status === 'error') {
    const code = errorDataSchema.safeParse(reply.data).data?.code ?? null;
    return { status: 'failed', reason: 'refused', code, message: reply.error?.trim() || null };
  }
  const parsed = replyDataSchemas[type].safeParse(reply.data);
  return parsed.success ? { status: 'acked', data: parsed.data } : null;
}

export function createCommandTracker(clock: ForegroundClock): CommandTracker {
  const pendingCommands = new Map<string, PendingCommand>();

  function settleCommand(commandId: string, result: CommandResult): void {
    const command = pendingCommands.get(commandId);
    pendingCommands.delete(commandId);
    command?.cancelTimeout();
    command?.onResult(result);
  }

  return {
    trackCommand(commandId, type, onResult) {
      const cancelTimeout = clock.startTimer(
        () => settleCommand(commandId, { status: 'timedOut' }),
        COMMAND_TIMEOUT_MS,
      );
      pendingCommands.set(commandId, { type, onResult, cancelTimeout });
    },
    handleReply(reply) {
      const command = pendingCommands.get(reply.commandId);
      const result = command && convertReplyToResult(command.type, reply);
      if (result) {
        settleCommand(reply.commandId, result);
      }
    },
    failPendingCommands() {
      for (const commandId of [...pendingCommands.keys()]) {
        settleCommand(commandId, { status: 'failed', reason: 'disconnected' });
      }
    },
  };
}
