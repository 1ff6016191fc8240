import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isCommandFailure, type CommandState } from '../../domain/commandResult';
import { useCanSend } from '../../hooks/useAvailability';
import { useDescribeFailure } from '../../hooks/useDescribeFailure';
import { InlineStatus } from '../InlineStatus';

interface CommandStatusProps {
  deviceId: string;
  command: CommandState;

  onRetry: () => void;
}

export function CommandStatus({ deviceId, command, onRetry }: CommandStatusProps): ReactElement {
  const { t } = useTranslation('commands');
  const describeFailure = useDescribeFailure();
  const canSend = useCanSend(deviceId);

  if (isCommandFailure(command)) {
    return (
      <InlineStatus
        status="error"
        message={describeFailure(command)}
        onRetry={onRetry}
        isRetryDisabled={!canSend}
      />
    );
  }
  return command.status === 'pending' ? (
    <InlineStatus status="pending" message={t('pending')} />
  ) : (
    <InlineStatus status="idle" />
  );
}
