import { useNavigation } from '@react-navigation/native';
import PenTool from 'lucide-react-native/icons/pen-tool';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/SectionTitle';
import { TemplateGrid } from './templates/TemplateGrid';

export function EmptyLibrary({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('designs');
  const navigation = useNavigation();

  return (
    <>
      {/* The wrapper keeps EmptyState from growing and pushing the templates down. */}
      <View>
        <EmptyState icon={PenTool} title={t('empty.title')} message={t('empty.message')} />
      </View>
      <SectionTitle title={t('templates.title')} />
      <TemplateGrid
        onSelect={templateId => navigation.navigate('Editor', { deviceId, templateId })}
      />
    </>
  );
}
