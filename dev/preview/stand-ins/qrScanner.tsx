import { toDataURL } from 'qrcode';
import { useEffect, useState, type ReactElement } from 'react';

import type { CameraAccess, QrScanner, ScannerViewProps } from '../../../src/platform/qrScanner';
import { TEST_DEVICE_IDS } from '../../mock-relay/testDevices';
import type { PreviewControls } from '../previewControls';

/** The "camera" points at the normal display's QR code, and a click scans it. */
export function createQrScanner(controls: PreviewControls): QrScanner {
  const getCameraAccess = async (): Promise<CameraAccess> => controls.settings.getState().camera;

  function ScannerView({ isActive, onCodeScanned }: ScannerViewProps): ReactElement {
    const [imageUrl, setImageUrl] = useState<string>();

    useEffect(() => {
      void toDataURL(TEST_DEVICE_IDS.normal, { margin: 2, scale: 12 }).then(setImageUrl);
    }, []);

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
        <img src={imageUrl} alt="" />
      </button>
    );
  }

  return { getCameraAccess, requestCameraAccess: getCameraAccess, ScannerView };
}
