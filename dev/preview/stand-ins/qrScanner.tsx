import { useEffect, type ReactElement } from 'react';

import type { CameraAccess, QrScanner, ScannerViewProps } from '../../../src/platform/qrScanner';
import { TEST_DEVICE_IDS } from '../../mock-relay/testDevices';
import { QrCode } from '../../QrCode';
import type { PreviewControls } from '../previewControls';

/** The "camera" points at the normal display's QR code, and a click scans it. */
export function createQrScanner(controls: PreviewControls): QrScanner {
  const getCameraAccess = async (): Promise<CameraAccess> => controls.settings.getState().camera;

  function ScannerView({ isActive, onCodeScanned }: ScannerViewProps): ReactElement {
    useEffect(
      () => (isActive ? controls.subscribeToScans(onCodeScanned) : undefined),
      [isActive, onCodeScanned],
    );

    return (
      <button
        type="button"
        className="camera"
        aria-label="Simulate a scan"
        onClick={() => controls.scanCode(TEST_DEVICE_IDS.normal)}
      >
        <QrCode text={TEST_DEVICE_IDS.normal} label="" />
      </button>
    );
  }

  return { getCameraAccess, requestCameraAccess: getCameraAccess, ScannerView };
}
