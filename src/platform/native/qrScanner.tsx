import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';

import type { CameraAccess, QrScanner, ScannerViewProps } from '../qrScanner';

async function getCameraAccess(): Promise<CameraAccess> {
  if (!Camera.getAvailableCameraDevices().some(device => device.position === 'back')) {
    return 'noCamera';
  }
  return Camera.getCameraPermissionStatus() === 'granted' ? 'granted' : 'denied';
}

async function requestCameraAccess(): Promise<CameraAccess> {
  const access = await getCameraAccess();
  // Android also reports `denied` before the first prompt, so only a request tells them apart.
  if (access !== 'denied') {
    return access;
  }
  // Android rejects the request when no activity is attached.
  const result = await Camera.requestCameraPermission().catch(() => 'denied');
  return result === 'granted' ? 'granted' : 'denied';
}

function ScannerView({ isActive, onCodeScanned, onError }: ScannerViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      // A code that was located but not decoded has no value.
      const text = codes.find(code => code.value)?.value;
      if (text) {
        onCodeScanned(text);
      }
    },
  });

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      codeScanner={codeScanner}
      // The default SurfaceView ignores the clipping and opacity of its parents.
      androidPreviewViewType="texture-view"
      onError={() => onError()}
    />
  );
}

export const nativeQrScanner: QrScanner = { getCameraAccess, requestCameraAccess, ScannerView };
