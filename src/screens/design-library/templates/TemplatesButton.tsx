import { useNavigation } from '@react-navigation/native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import type { TemplateId } from '../../../domain/designs/templates';
import { sizes } from '../../../theme/metrics';
import { TemplateGrid } from './TemplateGrid';

/** In a narrower window, at the standard text size, the label would crowd the search field. */
const MIN_LABELED_WINDOW_WIDTH = 350;

export function TemplatesButton({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('designs');
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function openTemplate(templateId?: TemplateId): void {
    setIsOpen(false);
    navigation.navigate('Editor', { deviceId, templateId });
  }

  const buttonProps = { icon: LayoutTemplate, label: t('templates.open'), onPress: openSheet };

  return (
    <>
      {width / fontScale < MIN_LABELED_WINDOW_WIDTH ? (
        <IconButton size={sizes.input} {...buttonProps} />
      ) : (
        <Button variant="card" isCompact {...buttonProps} />
      )}
      <Sheet isOpen={isOpen} title={t('templates.title')} onClose={() => setIsOpen(false)}>
        <TemplateGrid onSelect={openTemplate} />
      </Sheet>
    </>
  );
}
