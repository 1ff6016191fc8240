import { type ImagePickerResponse, launchImageLibrary } from 'react-native-image-picker';

import { nativeImagePicker } from '../imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const launchMock = jest.mocked(launchImageLibrary);

it('returns the URI of an asset that has no type or size', async () => {
  launchMock.mockResolvedValue({ assets: [{ uri: 'file:///tmp/a.jpg' }] });
  expect(await nativeImagePicker.pickImage()).toEqual({
    status: 'picked',
    uri: 'file:///tmp/a.jpg',
  });
});

it.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'failed'],
  [{}, 'failed'],
  [{ assets: [] }, 'failed'],
  [{ assets: [{ fileName: 'a.jpg' }] }, 'failed'],
])('maps %j to %s', async (response, expectedStatus) => {
  launchMock.mockResolvedValue(response);
  expect(await nativeImagePicker.pickImage()).toEqual({ status: expectedStatus });
});

it('reports a rejection as failed', async () => {
  launchMock.mockRejectedValue(new Error('No activity'));
  expect(await nativeImagePicker.pickImage()).toEqual({ status: 'failed' });
});

it('passes no option that re-encodes the file', async () => {
  launchMock.mockResolvedValue({ didCancel: true });
  await nativeImagePicker.pickImage();
  expect(launchMock).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
    assetRepresentationMode: 'current',
  });
});
