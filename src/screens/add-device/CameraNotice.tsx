import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CameraProblem } from './useCamera';

export function CameraNotice({ problem }: { problem: CameraProblem }): ReactElement {
  const { t } = useTranslation('pairing');
  const openSettings = useOpenSettings();
  const title = t(`camera.${problem}.title`);
  useAnnouncement(title);

  return (
    <Card isPadded={false}>
      <Row
        icon={CameraOff}
        iconTone="amber"
        title={title}
        subtitle={t(`camera.${problem}.message`)}
      />
      {problem === 'denied' && (
        <Button
          variant="link"
          label={t('camera.openSettings')}
          onPress={() => openSettings('app')}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the row's text.
  link: { alignSelf: 'flex-start', marginLeft: 62, marginTop: -14 },
});
