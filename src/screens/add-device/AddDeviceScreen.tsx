import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { InlineStatus } from '../../components/InlineStatus';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatDeviceId } from '../../domain/deviceId';
import type { RouteParams, ScreenProps } from '../../navigation/routes';
import { ColorSchemeContext } from '../../theme/useTheme';
import { CameraNotice } from './CameraNotice';
import { DeviceIdField } from './DeviceIdField';
import { NicknameField } from './NicknameField';
import { ScannerPanel } from './ScannerPanel';
import { useCamera } from './useCamera';
import { usePairing } from './usePairing';

type Method = RouteParams['AddDevice']['method'];

export function AddDeviceScreen({ navigation, route }: ScreenProps<'AddDevice'>): ReactElement {
  const { t } = useTranslation('pairing');
  const [chosenMethod, setChosenMethod] = useState(route.params.method);
  const [deviceIdText, setDeviceIdText] = useState('');
  const [nickname, setNickname] = useState('');
  const camera = useCamera(route.params.method === 'scan');
  const pairing = usePairing();
  const isScanning = chosenMethod === 'scan' && camera.problem === null;

  function changeMethod(method: Method): void {
    setChosenMethod(method);
    if (method === 'scan') {
      pairing.clearError();
      camera.requestAccess();
    }
  }

  function changeDeviceIdText(text: string): void {
    setDeviceIdText(text);
    pairing.clearError();
  }

  function submitScannedId(deviceId: string): void {
    setDeviceIdText(formatDeviceId(deviceId));
    void pairing.submit(deviceId, nickname);
  }

  function submit(): void {
    void pairing.submit(deviceIdText, nickname);
  }

  const helpLink = pairing.isNotFound && (
    <Button variant="link" label={t('openHelp')} onPress={() => navigation.navigate('Help')} />
  );
  const footer = (
    <>
      {pairing.isRetryable && (
        <InlineStatus status="error" message={pairing.errorMessage ?? undefined} onRetry={submit} />
      )}
      <Button label={t('submit')} isBusy={pairing.isPending} onPress={submit} />
    </>
  );

  return (
    <ColorSchemeContext value={isScanning ? 'dark' : null}>
      <Screen
        header={<Header title={t('title')} onBack={navigation.goBack} />}
        footer={!isScanning && footer}
      >
        <SegmentedControl<Method>
          options={[
            { value: 'scan', label: t('scanQr') },
            { value: 'type', label: t('enterId') },
          ]}
          value={isScanning ? 'scan' : 'type'}
          isDisabled={pairing.isPending}
          onChange={changeMethod}
        />
        {camera.problem !== null && <CameraNotice problem={camera.problem} />}
        {isScanning && (
          <ScannerPanel
            camera={camera}
            pairing={pairing}
            onDeviceIdScanned={submitScannedId}
            onRetry={submit}
          />
        )}
        <Card>
          {!isScanning && (
            <DeviceIdField
              value={deviceIdText}
              error={pairing.isRetryable ? null : pairing.errorMessage}
              onChangeText={changeDeviceIdText}
              onSubmit={submit}
            />
          )}
          <NicknameField value={nickname} onChangeText={setNickname} />
        </Card>
        {helpLink}
      </Screen>
    </ColorSchemeContext>
  );
}
