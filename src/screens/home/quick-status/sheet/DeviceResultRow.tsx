import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Minus from 'lucide-react-native/icons/minus';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { Row } from '../../../../components/Row';
import { Spinner } from '../../../../components/Spinner';
import type { SendResult } from '../../../../domain/designs/sendState';
import { useDescribeSendFailure } from '../../../../hooks/designs/useDescribeSendFailure';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useCanSend } from '../../../../hooks/useAvailability';
import { useNickname } from '../../../../hooks/useDevices';

export type DeviceResult = SendResult | { status: 'sending' };

interface DeviceResultRowProps {
  deviceId: string;
  result: DeviceResult;
  onRetry: () => void;
}

const APPEARANCES = {
  sending: { icon: Monitor, tone: 'neutral' },
  shown: { icon: Check, tone: 'green' },
  cancelled: { icon: Minus, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'red' },
} as const;

export function DeviceResultRow({ deviceId, result, onRetry }: DeviceResultRowProps): ReactElement {
  const { t } = useTranslation(['quickStatus', 'common']);
  const nickname = useNickname(deviceId);
  const canSend = useCanSend(deviceId);
  const describeFailure = useDescribeSendFailure();
  const { icon, tone } = APPEARANCES[result.status];
  const isSending = result.status === 'sending';
  const message =
    result.status === 'failed' ? describeFailure(result.failure) : t(`results.${result.status}`);
  useAnnouncement(isSending ? null : t('results.announcement', { nickname, message }));

  const retryButton = (result.status === 'failed' || result.status === 'cancelled') && (
    <Button
      variant={result.status === 'failed' ? 'destructive' : 'tinted'}
      isCompact
      label={t('common:retry')}
      accessibilityHint={t('results.retryHint', { nickname })}
      isDisabled={!canSend}
      onPress={onRetry}
    />
  );

  return (
    <Row
      icon={icon}
      iconTone={tone}
      title={nickname}
      subtitle={message}
      subtitleTone={tone}
      trailing={isSending && <Spinner />}
      action={retryButton}
    />
  );
}
