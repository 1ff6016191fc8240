import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../Button';
import { Dialog } from '../Dialog';
import type { ChooseOptions } from './useDialogs';

interface ChoiceDialogProps<Value> extends ChooseOptions<Value> {
  onResult: (value: Value | null) => void;
}

export function ChoiceDialog<Value>({
  choices,
  cancelLabel,
  onResult,
  ...content
}: ChoiceDialogProps<Value>): ReactElement {
  const { t } = useTranslation();
  const cancel = (): void => onResult(null);
  const actions: ButtonProps[] = [
    ...choices.map(({ value, label, variant }) => ({
      label,
      variant,
      onPress: () => onResult(value),
    })),
    { label: cancelLabel ?? t('cancel'), variant: 'secondary', onPress: cancel },
  ];
  return <Dialog {...content} isOpen isDismissible onClose={cancel} actions={actions} />;
}
