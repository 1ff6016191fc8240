import type { ImageResizer } from '../../../src/platform/imageResizer';
import { fetchBlob } from './binaryData';

export const imageResizer: ImageResizer = {
  async resizeImage(uri, { width, height, mode }) {
    const source = await createImageBitmap(await fetchBlob(uri), {
      imageOrientation: 'from-image',
    });
    const ratios = [width / source.width, height / source.height];
    const scale = Math.min(1, mode === 'contain' ? Math.min(...ratios) : Math.max(...ratios));
    const canvas = new OffscreenCanvas(
      Math.max(1, Math.round(source.width * scale)),
      Math.max(1, Math.round(source.height * scale)),
    );
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, canvas.width, canvas.height);
    source.close();
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/png' }));
  },
};
