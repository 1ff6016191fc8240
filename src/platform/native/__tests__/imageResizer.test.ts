import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import { nativeImageResizer } from '../imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const resizeMock = jest.mocked(NativeImageResizer.createResizedImage);
const options = { width: 240, height: 280, mode: 'cover' } as const;

beforeEach(() => {
  resizeMock.mockResolvedValue({
    path: '/cache/b.PNG',
    uri: 'file:///cache/b.PNG',
    name: 'b.PNG',
    size: 100,
    width: 240,
    height: 320,
  });
});

it('returns the URI of the output', async () => {
  expect(await nativeImageResizer.resizeImage('file:///a.jpg', options)).toBe(
    'file:///cache/b.PNG',
  );
});

it('requests a PNG without extra rotation, metadata or enlargement', async () => {
  await nativeImageResizer.resizeImage('file:///a.jpg', options);
  expect(resizeMock).toHaveBeenLastCalledWith(
    'file:///a.jpg',
    240,
    280,
    'PNG',
    100,
    0,
    null,
    false,
    {
      mode: 'cover',
      onlyScaleDown: true,
    },
  );
});

it('rejects when the source cannot be decoded', async () => {
  resizeMock.mockRejectedValue(new Error('Unable to load source image from path'));
  await expect(nativeImageResizer.resizeImage('file:///a.jpg', options)).rejects.toThrow('Unable');
});
