import { convertToByteSize } from '../byteSize';

test.each([
  [512, 512, 'bytes'],
  [14_336, 14, 'kilobytes'],
  [1_048_000, 1, 'megabytes'],
  [1_258_291, 1.2, 'megabytes'],
])('%d bytes are shown as %d %s', (sizeBytes, value, unit) => {
  expect(convertToByteSize(sizeBytes)).toEqual({ value, unit });
});
