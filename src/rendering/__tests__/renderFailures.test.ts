import { createAnimatedGif } from '../../../test/support/images/createImages';
import { createImageElement, createScene } from '../../../test/support/images/createScenes';
import { OUTPUT_FILE_NAME, setUpRenderer } from '../../../test/support/images/setUpRenderer';
import { RenderCancelledError } from '../errors';

const FILES = {
  'a.gif': createAnimatedGif(['#FF0000', '#00FF00', '#0000FF']),
  'damaged.gif': Buffer.from('GIF89a'),
  'damaged.png': Buffer.from('not an image'),
};
const ANIMATED_SCENE = createScene([createImageElement('a.gif')]);

describe('renderScene', () => {
  it('reports progress that rises to 1', async () => {
    const fractions: number[] = [];

    await setUpRenderer(FILES).render(ANIMATED_SCENE, {
      onProgress: value => fractions.push(value),
    });

    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops at the frame in which it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = setUpRenderer(FILES).render(ANIMATED_SCENE, {
      signal: controller.signal,
      onProgress,
    });

    await expect(result).rejects.toThrow(RenderCancelledError);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['PNG', createScene([])],
    ['GIF', ANIMATED_SCENE],
  ])('deletes a %s that is cancelled while it is written', async (_, scene) => {
    const { fileStore, render } = setUpRenderer(FILES);
    const controller = new AbortController();
    fileStore.onWrite = () => controller.abort();

    await expect(render(scene, { signal: controller.signal })).rejects.toThrow(
      RenderCancelledError,
    );
    expect(fileStore.files.has(OUTPUT_FILE_NAME)).toBe(false);
  });

  it('deletes the partial file when a write fails', async () => {
    const { fileStore, render } = setUpRenderer(FILES);
    fileStore.onWrite = () => (fileStore.failsWrites = true);

    await expect(render(ANIMATED_SCENE)).rejects.toThrow('fail writes');
    expect(fileStore.files.has(OUTPUT_FILE_NAME)).toBe(false);
  });

  it.each(['missing.png', 'damaged.png', 'damaged.gif'])('names the source %s', async fileName => {
    const result = setUpRenderer(FILES).render(createScene([createImageElement(fileName)]));

    await expect(result).rejects.toMatchObject({ name: 'SourceImageError', fileName });
  });
});
