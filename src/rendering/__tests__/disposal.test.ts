import { Skia } from '@shopify/react-native-skia';

import { createAnimatedGif, createPng } from '../../../test/support/images/createImages';
import {
  createImageElement,
  createScene,
  createTextElement,
} from '../../../test/support/images/createScenes';
import { setUpRenderer } from '../../../test/support/images/setUpRenderer';

const { render } = setUpRenderer({
  'a.gif': createAnimatedGif(['#FF0000', '#00FF00', '#0000FF']),
  'b.png': createPng({ width: 2, height: 2, color: '#FFFFFF' }),
});
const ELEMENTS = [createImageElement('a.gif'), createImageElement('b.png'), createTextElement()];

/** These methods return an object that the caller must dispose, or one that leads to such objects. */
const FACTORY_METHODS = [
  'Make',
  'MakeAnimatedImageFromEncoded',
  'MakeImageFromEncoded',
  'Paint',
  'build',
  'fromBase64',
  'getCurrentFrame',
  'makeImageSnapshot',
];

/** Returns the set of Skia objects created from now on that have not been disposed. */
function trackLiveObjects(): Set<object> {
  const liveObjects = new Set<object>();

  function watchFactories(owner: Record<string, () => object>): void {
    for (const name of FACTORY_METHODS.filter(method => method in owner)) {
      const create = owner[name]!.bind(owner);
      jest.spyOn(owner, name).mockImplementation((...args) => {
        const created = create(...args);
        liveObjects.add(created);
        const { dispose } = created as { dispose(): void };
        Object.assign(created, {
          dispose: () => liveObjects.delete(created) && dispose.call(created),
        });
        watchFactories(created as typeof owner);
        return created;
      });
    }
  }

  const owners = [
    Skia,
    Skia.Data,
    Skia.Image,
    Skia.AnimatedImage,
    Skia.Surface,
    Skia.ParagraphBuilder,
  ];
  owners.forEach(owner => watchFactories(owner as never));
  return liveObjects;
}

afterEach(() => jest.restoreAllMocks());

describe('Skia objects', () => {
  it.each([
    ['a PNG', ELEMENTS.slice(1)],
    ['a GIF', ELEMENTS],
  ])('are disposed after rendering %s', async (_, elements) => {
    const liveObjects = trackLiveObjects();

    await render(createScene(elements));

    expect(Skia.Surface.Make).toHaveBeenCalled();
    expect(liveObjects.size).toBe(0);
  });

  it('are disposed after a cancellation', async () => {
    const liveObjects = trackLiveObjects();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(render(createScene(ELEMENTS), options)).rejects.toThrow('cancelled');

    expect(liveObjects.size).toBe(0);
  });

  it('are disposed when a later source is missing', async () => {
    const liveObjects = trackLiveObjects();
    const scene = createScene([...ELEMENTS, createImageElement('missing.png', { z: 1 })]);

    await expect(render(scene)).rejects.toThrow('missing.png');

    expect(liveObjects.size).toBe(0);
  });
});
