import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/toast/useToast';
import { parseDeviceId, type DeviceIdParseResult } from '../../domain/deviceId';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { createHomeState } from '../../navigation/navigationStates';
import { pairDevice, type PairingFailure } from '../../stores/pairing/pairDevice';

type PairingError = PairingFailure | Exclude<DeviceIdParseResult, { status: 'valid' }>;

export interface Pairing {
  isPending: boolean;
  errorMessage: string | null;
  isNotFound: boolean;
  /** The error says nothing about the ID, so the same input may succeed on a retry. */
  isRetryable: boolean;
  /** Ignored while a pairing is pending. Opens the device's Home on success. */
  submit(input: string, nickname: string): Promise<void>;
  clearError(): void;
}

const RETRYABLE_STATUSES: readonly PairingError['status'][] = [
  'noReply',
  'noNetwork',
  'refused',
  'storageFailed',
];

export function usePairing(): Pairing {
  const { t } = useTranslation('pairing');
  const runtime = useAppRuntime();
  const navigation = useNavigation();
  const toast = useToast();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<PairingError | null>(null);
  // State updates are too late for callbacks that arrive before the next render.
  const activeRequest = useRef<AbortController | null>(null);
  useEffect(
    () => navigation.addListener('beforeRemove', () => activeRequest.current?.abort()),
    [navigation],
  );

  function describeError(pairingError: PairingError): string {
    switch (pairingError.status) {
      case 'wrongLength':
        return pairingError.length === 0 ? t('error.empty') : t('error.wrongLength', pairingError);
      case 'invalidCharacter':
        return t('error.invalidCharacter', pairingError);
      case 'refused':
        return pairingError.message === null
          ? t('error.refused')
          : t('error.refusedWithMessage', { message: pairingError.message });
      default:
        return t(`error.${pairingError.status}`);
    }
  }

  async function submit(input: string, nickname: string): Promise<void> {
    if (activeRequest.current !== null) {
      return;
    }
    const parsed = parseDeviceId(input);
    if (parsed.status !== 'valid') {
      setError(parsed);
      return;
    }
    activeRequest.current = new AbortController();
    setError(null);
    setIsPending(true);
    const { signal } = activeRequest.current;
    const result = await pairDevice(runtime, parsed.deviceId, nickname, signal);
    switch (result.status) {
      case 'cancelled':
        break;
      case 'alreadyPaired':
        toast.showSuccess(t('alreadyPaired'));
        navigation.reset(createHomeState(parsed.deviceId));
        break;
      case 'paired':
        navigation.reset(createHomeState(parsed.deviceId));
        break;
      default:
        activeRequest.current = null;
        setIsPending(false);
        setError(result);
    }
  }

  return {
    isPending,
    errorMessage: error && describeError(error),
    isNotFound: error?.status === 'notFound',
    isRetryable: error !== null && RETRYABLE_STATUSES.includes(error.status),
    submit,
    clearError: () => setError(null),
  };
}
