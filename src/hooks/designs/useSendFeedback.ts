import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/dialogs/useDialogs';
import { useToast } from '../../components/toast/useToast';
import type { Reductions } from '../../domain/designs/cachedImage';
import {
  CANCELLED_SEND,
  getSendErrorCode,
  type SendFailure,
  type SendResult,
} from '../../domain/designs/sendState';
import { useAppRuntime } from '../useAppRuntime';
import { useConfirmReplacement } from './useConfirmReplacement';
import { useDescribeSendFailure } from './useDescribeSendFailure';

function getSuccessKey({ colors, frameRate }: Reductions): 'shown' | 'both' | keyof Reductions {
  if (colors) {
    return frameRate ? 'both' : 'colors';
  }
  return frameRate ? 'frameRate' : 'shown';
}

/**
 * Returns a function that tells the user the result of a send, and resolves to the final result:
 * accepting the offer to replace the previous revision sends again. Other failures are shown by
 * `SendProgressCard`.
 */
export function useSendFeedback(deviceId: string): (result: SendResult) => Promise<SendResult> {
  const { t } = useTranslation('apply');
  const { designs, devices } = useAppRuntime();
  const { sender } = designs;
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { showSuccess } = useToast();
  const confirmReplacement = useConfirmReplacement();
  const describeFailure = useDescribeSendFailure();

  return useCallback(
    firstResult => {
      async function offerStorage(failure: SendFailure): Promise<void> {
        const isAccepted = await confirm({
          title: t('storageDialog.title'),
          message: describeFailure(failure),
          confirmLabel: t('storageDialog.confirm'),
          icon: HardDrive,
          tone: 'amber',
        });
        if (isAccepted) {
          navigation.navigate('DeviceSettings', { deviceId });
        }
      }

      async function offerReplacement(failure: SendFailure): Promise<SendResult> {
        if (await confirmReplacement(failure)) {
          return presentResult(await sender.retrySend(deviceId, { replacesPrevious: true }));
        }
        sender.cancelSend(deviceId);
        return CANCELLED_SEND;
      }

      async function presentResult(result: SendResult): Promise<SendResult> {
        if (result.status === 'shown') {
          // A timer that started during the upload covers the screen.
          const isCovered = Boolean(devices.getSnapshot(deviceId)?.timerState);
          const key = isCovered ? 'covered' : getSuccessKey(result.reductions);
          showSuccess(t(`success.${key}`, { name: result.name }));
        }
        if (result.status !== 'failed') {
          return result;
        }
        const { failure } = result;
        if (failure.type === 'replacementRequired') {
          return offerReplacement(failure);
        }
        if (failure.type === 'storageFull' || getSendErrorCode(failure) === 'storageFull') {
          await offerStorage(failure);
        }
        return result;
      }

      return presentResult(firstResult);
    },
    [
      confirm,
      confirmReplacement,
      describeFailure,
      deviceId,
      devices,
      navigation,
      sender,
      showSuccess,
      t,
    ],
  );
}
