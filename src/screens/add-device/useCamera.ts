import { useCallback, useEffect, useState } from 'react';

import { useDependencies } from '../../hooks/useDependencies';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import type { CameraAccess } from '../../platform/qrScanner';

export type CameraProblem = Exclude<CameraAccess, 'granted'> | 'failed';
export type CameraStatus = 'unused' | 'requesting' | 'granted' | CameraProblem;

export interface Camera {
  status: CameraStatus;
  /** Why the scanner cannot be shown, or null. */
  problem: CameraProblem | null;
  requestAccess(): void;
  reportFailure(): void;
}

export function useCamera(isRequestedOnMount: boolean): Camera {
  const { qrScanner } = useDependencies();
  const [status, setStatus] = useState<CameraStatus>(isRequestedOnMount ? 'requesting' : 'unused');
  const reportFailure = useCallback(() => setStatus('failed'), []);

  useEffect(() => {
    if (status === 'requesting') {
      qrScanner.requestCameraAccess().then(setStatus, reportFailure);
    }
  }, [qrScanner, reportFailure, status]);

  // The user may have allowed the camera in Settings.
  useForegroundEffect(
    useCallback(() => {
      if (status === 'denied') {
        qrScanner.getCameraAccess().then(setStatus, reportFailure);
      }
    }, [qrScanner, reportFailure, status]),
  );

  const hasProblem = status === 'denied' || status === 'noCamera' || status === 'failed';
  return {
    status,
    problem: hasProblem ? status : null,
    requestAccess: () => setStatus('requesting'),
    reportFailure,
  };
}
