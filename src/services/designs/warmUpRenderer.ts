import { noop } from 'es-toolkit/function';

import { addUntilLine } from '../../domain/designs/untilLine';
import type { Renderer } from '../../rendering/renderer';

/** Renders and discards a scene, so that the first real one does not wait for Skia and the fonts. */
export async function warmUpRenderer(renderer: Renderer): Promise<void> {
  const scene = addUntilLine(
    { background: { type: 'color', color: '#000000' }, elements: [] },
    '0',
  );
  // A send reports the same failure when it matters.
  await renderer.renderThumbnail(scene).catch(noop);
}
