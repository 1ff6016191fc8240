import type { ComponentType } from 'react';

export type CameraAccess = 'granted' | 'denied' | 'noCamera';

export interface ScannerViewProps {
  isActive: boolean;
  /** Called for every camera frame that contains a QR code. */
  onCodeScanned(text: string): void;
  /** Called when the camera cannot start, for example because another app holds it. */
  onError(): void;
}

export interface QrScanner {
  /** Reads the permission without a prompt. */
  getCameraAccess(): Promise<CameraAccess>;
  /** Shows the system prompt unless the permission is granted or permanently denied. */
  requestCameraAccess(): Promise<CameraAccess>;
  /** The camera preview. It fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
