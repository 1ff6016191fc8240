import { limitCache, type CachedImage } from '../cachedImage';

const IMAGES = [30, 40, 50, 1].map(
  (sizeBytes): CachedImage => ({ fileName: `${sizeBytes}`, kind: 'image', sizeBytes }),
);

test('limitCache drops the oldest images beyond maxCount', () => {
  expect(limitCache(IMAGES, { maxCount: 3, maxSizeBytes: 1_000 })).toEqual(IMAGES.slice(0, 3));
});

test('limitCache drops the oldest images beyond maxSizeBytes', () => {
  expect(limitCache(IMAGES, { maxCount: 10, maxSizeBytes: 70 })).toEqual(IMAGES.slice(0, 2));
});
