import { range } from 'es-toolkit/math';

import { createRandom } from '../../../../test/support/images/createRandom';
import { decodeGif } from '../../../../test/support/images/decodeImages';
import { createGifFile } from '../gifFile';
import { createImageData } from '../imageData';
import { createLzwDictionary, findLzwCodes } from '../lzwCodes';

describe('LZW', () => {
  const dictionary = createLzwDictionary();

  it.each([2, 5, 8])('round-trips rows of every length at a colour depth of %d', colorDepth => {
    const random = createRandom(colorDepth);
    const noise = Uint8Array.from({ length: 240 * 280 }, () => random(2 ** colorDepth));
    // The short sizes end the data at each change of the code size, and the last fills the dictionary.
    const sizes = [
      ...range(1, 241).map(width => ({ width, height: 1 })),
      { width: 240, height: 280 },
    ];

    const mismatchedSizes = sizes.filter(size => {
      const indices = noise.subarray(0, size.width * size.height);
      const imageData = createImageData(findLzwCodes(indices, colorDepth, dictionary), colorDepth);
      const frame = { region: { x: 0, y: 0, ...size }, delayMs: 100, imageData };
      // Each palette entry's red channel is its index.
      const { data } = decodeGif(createGifFile(range(2 ** colorDepth), [frame])).frames[0]!;
      return indices.some((index, offset) => data[4 * offset] !== index);
    });

    expect(mismatchedSizes).toEqual([]);
  });
});
