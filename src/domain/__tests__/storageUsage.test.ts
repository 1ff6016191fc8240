import type { StorageFile } from '../../contracts/commands';
import { getUsedBytesByKind } from '../storageUsage';

const FILES: StorageFile[] = [
  { name: 'first.gif', kind: 'gif', sizeBytes: 300 },
  { name: 'second.gif', kind: 'gif', sizeBytes: 200 },
  { name: 'photo.png', kind: 'image', sizeBytes: 100 },
];

test('bytes that no listed file accounts for count as other', () => {
  expect(getUsedBytesByKind(FILES, 640)).toEqual({ gif: 500, image: 100, other: 40 });
});

test('other is zero while the listing is older than a lower usage', () => {
  expect(getUsedBytesByKind(FILES, 400).other).toBe(0);
});
