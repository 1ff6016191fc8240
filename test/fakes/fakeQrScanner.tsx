import { useEffect } from 'react';

import type { CameraAccess, QrScanner, ScannerViewProps } from '../../src/platform/qrScanner';

export interface FakeQrScanner extends QrScanner {
  access: CameraAccess;
  /** Delivers one camera frame to the active scanner view, if there is one. */
  scanCode(text: string): void;
  failCamera(): void;
  isActive(): boolean;
}

export function createFakeQrScanner(): FakeQrScanner {
  let activeProps: ScannerViewProps | null = null;

  function ScannerView(props: ScannerViewProps): null {
    useEffect(() => {
      activeProps = props.isActive ? props : null;
      return () => {
        activeProps = null;
      };
    });
    return null;
  }

  const scanner: FakeQrScanner = {
    access: 'granted',
    getCameraAccess: async () => scanner.access,
    requestCameraAccess: async () => scanner.access,
    ScannerView,
    scanCode: text => activeProps?.onCodeScanned(text),
    failCamera: () => activeProps?.onError(),
    isActive: () => activeProps !== null,
  };
  return scanner;
}
