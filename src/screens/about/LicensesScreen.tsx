import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import type { ScreenProps } from '../../navigation/routes';

type License = (typeof licenses)[number];

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation('about');
  const [openLicense, setOpenLicense] = useState<License | null>(null);

  return (
    <Screen header={<Header title={t('licenses')} onBack={navigation.goBack} />}>
      <RowGroup>
        {licenses.map(entry => (
          <Row
            key={entry.name}
            title={entry.name}
            subtitle={entry.license}
            onPress={() => setOpenLicense(entry)}
          />
        ))}
      </RowGroup>
      <Sheet
        isOpen={openLicense !== null}
        title={openLicense?.name}
        onClose={() => setOpenLicense(null)}
      >
        <AppText variant="caption" tone="secondary">
          {openLicense?.text}
        </AppText>
      </Sheet>
    </Screen>
  );
}
