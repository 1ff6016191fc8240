import { render } from '@testing-library/react-native';
import {
  Camera,
  type CameraDevice,
  type CameraProps,
  CameraRuntimeError,
  type Code,
  useCameraDevice,
} from 'react-native-vision-camera';

import { nativeQrScanner } from '../qrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(jest.fn(), {
    getAvailableCameraDevices: jest.fn(),
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
  }),
  CameraRuntimeError: Error,
  useCameraDevice: jest.fn(),
  useCodeScanner: (options: unknown) => options,
}));

const mockedCamera = jest.mocked(Camera);
const backCamera = { position: 'back' } as CameraDevice;

beforeEach(() => {
  jest.resetAllMocks();
  mockedCamera.getAvailableCameraDevices.mockReturnValue([backCamera]);
  mockedCamera.getCameraPermissionStatus.mockReturnValue('denied');
  jest.mocked(useCameraDevice).mockReturnValue(backCamera);
});

describe('camera access', () => {
  it.each([
    ['granted', 'granted'],
    ['not-determined', 'denied'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ] as const)('maps the status %s to %s', async (status, expectedAccess) => {
    mockedCamera.getCameraPermissionStatus.mockReturnValue(status);
    expect(await nativeQrScanner.getCameraAccess()).toBe(expectedAccess);
  });

  it('reports noCamera without a prompt when there is no back camera', async () => {
    mockedCamera.getAvailableCameraDevices.mockReturnValue([{ position: 'front' } as CameraDevice]);
    expect(await nativeQrScanner.requestCameraAccess()).toBe('noCamera');
    expect(mockedCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it.each(['granted', 'denied'] as const)(
    'prompts although the status is denied and returns %s',
    async result => {
      mockedCamera.requestCameraPermission.mockResolvedValue(result);
      expect(await nativeQrScanner.requestCameraAccess()).toBe(result);
    },
  );

  it('reports a failed prompt as denied', async () => {
    mockedCamera.requestCameraPermission.mockRejectedValue(new Error('NO_ACTIVITY'));
    expect(await nativeQrScanner.requestCameraAccess()).toBe('denied');
  });
});

describe('ScannerView', () => {
  function renderScanner(isActive = true) {
    const callbacks = { onCodeScanned: jest.fn(), onError: jest.fn() };
    render(<nativeQrScanner.ScannerView isActive={isActive} {...callbacks} />);
    const cameraProps: CameraProps | undefined = mockedCamera.mock.lastCall?.[0];
    const scanCodes = (codes: Code[]) =>
      cameraProps?.codeScanner?.onCodeScanned(codes, { width: 640, height: 480 });
    return { ...callbacks, cameraProps, scanCodes };
  }

  it('reports the first decoded code of a frame', () => {
    const { onCodeScanned, scanCodes } = renderScanner();
    scanCodes([{ type: 'qr' }, { type: 'qr', value: 'first' }, { type: 'qr', value: 'second' }]);
    expect(onCodeScanned.mock.calls).toEqual([['first']]);
  });

  it('ignores a frame without a decoded code', () => {
    const { onCodeScanned, scanCodes } = renderScanner();
    scanCodes([{ type: 'qr' }]);
    expect(onCodeScanned).not.toHaveBeenCalled();
  });

  it('stops the camera while inactive', () => {
    expect(renderScanner(false).cameraProps?.isActive).toBe(false);
  });

  it('reports a camera error', () => {
    const { onError, cameraProps } = renderScanner();
    cameraProps?.onError?.(new CameraRuntimeError('device/camera-already-in-use', 'In use'));
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('mounts no camera without a device', () => {
    jest.mocked(useCameraDevice).mockReturnValue(undefined);
    expect(renderScanner().cameraProps).toBeUndefined();
  });
});
