import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../Dialog';
import { Field } from '../Field';
import type { PromptOptions } from './useDialogs';

interface PromptDialogProps extends PromptOptions {
  onResult: (text: string | null) => void;
}

export function PromptDialog({
  label,
  initialValue = '',
  maxLength,
  validate,
  onResult,
  ...content
}: PromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);
  const cancel = (): void => onResult(null);

  function submitText(): void {
    const validationError = validate?.(text.trim()) ?? null;
    setError(validationError);
    if (validationError === null) {
      onResult(text.trim());
    }
  }

  return (
    <Dialog
      {...content}
      isOpen
      isDismissible={text === initialValue}
      onClose={cancel}
      actions={[
        { label: t('save'), onPress: submitText },
        { label: t('cancel'), variant: 'secondary', onPress: cancel },
      ]}
    >
      <Field
        label={label}
        value={text}
        error={error}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={nextText => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
