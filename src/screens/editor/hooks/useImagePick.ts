import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../../components/dialogs/useDialogs';
import { useOpenSettings } from '../../../hooks/useOpenSettings';
import { useFormatBytes } from '../../../hooks/useFormatBytes';
import type { ImageUsage } from '../../../services/images/importResult';
import type { EditorSession, PickFailure } from '../../../stores/editor/editorSession';

/** The returned function opens the photo picker, and explains a file that cannot be used. */
export function useImagePick(session: EditorSession, usage: ImageUsage): () => Promise<void> {
  const { t } = useTranslation('editor');
  const { confirm } = useDialogs();
  const openSettings = useOpenSettings();
  const formatBytes = useFormatBytes();

  function describeOversize(sizeBytes: number, maxSizeBytes: number): string {
    const formatExactly = (value: number): string => t('import.exactSize', { value });
    // Just over the limit, both sizes would round to the same text.
    const format =
      formatBytes(sizeBytes) === formatBytes(maxSizeBytes) ? formatExactly : formatBytes;
    return t('import.fileTooLarge.message', {
      size: format(sizeBytes),
      maxSize: format(maxSizeBytes),
    });
  }

  function describeFailure(failure: PickFailure): string {
    switch (failure.reason) {
      case 'fileTooLarge':
        return describeOversize(failure.sizeBytes, failure.maxSizeBytes);
      case 'tooManyFrames':
        return t('import.tooManyFrames.message', { replace: failure });
      case 'dimensionsTooLarge':
        return t('import.dimensionsTooLarge.message', { replace: failure });
      default:
        return t(`import.${failure.reason}.message`);
    }
  }

  return async function pickImage() {
    const failure = await session.pickImage(usage);
    if (failure === null) {
      return;
    }
    const isDenied = failure.reason === 'pickerDenied';
    const isConfirmed = await confirm({
      icon: ImageOff,
      tone: 'amber',
      title: t(`import.${failure.reason}.title`),
      message: describeFailure(failure),
      confirmLabel: t(isDenied ? 'import.openSettings' : 'import.chooseAnother'),
    });
    if (isConfirmed && isDenied) {
      openSettings('app');
    } else if (isConfirmed) {
      await pickImage();
    }
  };
}
