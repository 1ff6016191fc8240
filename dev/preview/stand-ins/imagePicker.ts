import type { ImagePicker, ImagePickResult } from '../../../src/platform/imagePicker';

export const imagePicker: ImagePicker = {
  pickImage() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      hidden: true,
    });
    return new Promise<ImagePickResult>(resolve => {
      function finishPicking(): void {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file === undefined
            ? { status: 'cancelled' }
            : { status: 'picked', uri: URL.createObjectURL(file) },
        );
      }
      input.addEventListener('change', finishPicking);
      input.addEventListener('cancel', finishPicking);
      document.body.append(input);
      input.click();
    });
  },
};
