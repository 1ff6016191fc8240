import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import { Button } from '../../components/Button';
import { InlineStatus, type InlineStatusProps } from '../../components/InlineStatus';
import { parseDeviceId } from '../../domain/deviceId';
import { useDependencies } from '../../hooks/useDependencies';
import { useIsForeground } from '../../hooks/useIsForeground';
import type { Camera } from './useCamera';
import type { Pairing } from './usePairing';
import { Viewfinder } from './Viewfinder';

interface ScannerPanelProps {
  camera: Camera;
  pairing: Pairing;
  onDeviceIdScanned: (deviceId: string) => void;
  onRetry: () => void;
}

export function ScannerPanel({
  camera,
  pairing,
  onDeviceIdScanned,
  onRetry,
}: ScannerPanelProps): ReactElement {
  const { t } = useTranslation('pairing');
  const { haptics, qrScanner } = useDependencies();
  const isFocused = useIsFocused();
  // Android takes the camera from a background app, and the scanner reports that as an error.
  const isForeground = useIsForeground();
  const [hasInvalidCode, setHasInvalidCode] = useState(false);
  // The scanner calls back for every frame, and frames keep arriving while the camera stops.
  const hasAcceptedCode = useRef(false);
  const isScanning = !pairing.isPending && pairing.errorMessage === null;

  function handleCode(text: string): void {
    if (hasAcceptedCode.current) {
      return;
    }
    const parsed = parseDeviceId(text);
    setHasInvalidCode(parsed.status !== 'valid');
    if (parsed.status === 'valid') {
      hasAcceptedCode.current = true;
      haptics.triggerSelection();
      onDeviceIdScanned(parsed.deviceId);
    }
  }

  function resumeScanning(): void {
    hasAcceptedCode.current = false;
    pairing.clearError();
  }

  function getStatus(): InlineStatusProps {
    if (pairing.errorMessage !== null) {
      return { status: 'error', message: pairing.errorMessage, onRetry };
    }
    if (pairing.isPending || camera.status === 'requesting') {
      const message = t(pairing.isPending ? 'scanner.connecting' : 'scanner.starting');
      return { status: 'pending', message };
    }
    return hasInvalidCode
      ? { status: 'error', message: t('error.notAnId') }
      : { status: 'idle', message: t('scanner.instruction') };
  }

  const status = getStatus();
  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Viewfinder hasError={status.status === 'error'}>
        {camera.status === 'granted' && (
          <qrScanner.ScannerView
            isActive={isFocused && isForeground && isScanning}
            onCodeScanned={handleCode}
            onError={camera.reportFailure}
          />
        )}
      </Viewfinder>
      <InlineStatus {...status} />
      {pairing.errorMessage !== null && (
        <Button variant="secondary" label={t('scanner.scanAgain')} onPress={resumeScanning} />
      )}
    </>
  );
}
