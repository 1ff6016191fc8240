import Moon from 'lucide-react-native/icons/moon';
import SearchX from 'lucide-react-native/icons/search-x';
import Usb from 'lucide-react-native/icons/usb';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SetupSteps } from '../../components/SetupSteps';
import type { ScreenProps } from '../../navigation/routes';
import { ConnectionDiagram } from './ConnectionDiagram';

const PROBLEMS = [
  { id: 'notFound', icon: SearchX, tone: 'red' },
  { id: 'pcOffline', icon: Moon, tone: 'purple' },
  { id: 'cable', icon: Usb, tone: 'green' },
  { id: 'network', icon: WifiOff, tone: 'amber' },
] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation('help');
  return (
    <Screen header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <ConnectionDiagram />
      <SectionTitle title={t('setup')} />
      <SetupSteps />
      <SectionTitle title={t('troubleshooting')} />
      <RowGroup>
        {PROBLEMS.map(({ id, icon, tone }) => (
          <Row
            key={id}
            icon={icon}
            iconTone={tone}
            title={t(`problems.${id}.title`)}
            subtitle={t(`problems.${id}.message`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
