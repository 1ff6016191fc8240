import { useNavigation } from '@react-navigation/native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { TemplateId } from '../../../domain/designs/templates';
import { TemplateGrid } from './TemplateGrid';

export function TemplatesButton({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('designs');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function openTemplate(templateId?: TemplateId): void {
    setIsOpen(false);
    navigation.navigate('Editor', { deviceId, templateId });
  }

  return (
    <>
      <Button
        variant="card"
        isCompact
        icon={LayoutTemplate}
        label={t('templates.open')}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title={t('templates.title')} onClose={() => setIsOpen(false)}>
        <TemplateGrid onSelect={openTemplate} />
      </Sheet>
    </>
  );
}
