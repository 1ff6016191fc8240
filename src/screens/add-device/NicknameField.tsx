import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { MAX_NICKNAME_LENGTH } from '../../domain/device';

interface NicknameFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function NicknameField(props: NicknameFieldProps): ReactElement {
  const { t } = useTranslation('pairing');
  return (
    <Field
      {...props}
      isOptional
      label={t('nickname')}
      placeholder={t('nicknamePlaceholder')}
      maxLength={MAX_NICKNAME_LENGTH}
      returnKeyType="done"
    />
  );
}
