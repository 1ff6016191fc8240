import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { Design, Scene } from './design';

export function sortNewestFirst(designs: readonly Design[]): Design[] {
  return designs
    .map(design => ({ design, time: Date.parse(design.updatedAt) }))
    .sort((left, right) => right.time - left.time)
    .map(({ design }) => design);
}

/**
 * Inserts or replaces a design. Its `updatedAt` exceeds every other, even when the phone's clock
 * has been set back, because both the order and the thumbnail's name depend on it.
 */
export function upsertDesign(
  designs: readonly Design[],
  { id, deviceId, name, scene }: Pick<Design, 'id' | 'deviceId' | 'name'> & { scene: Scene },
  time: number,
): Design[] {
  const updateTime = Math.max(time, ...designs.map(({ updatedAt }) => Date.parse(updatedAt) + 1));
  const design: Design = {
    id,
    deviceId,
    name,
    width: SCREEN_WIDTH,
    height: SCREEN_HEIGHT,
    background: scene.background,
    elements: scene.elements,
    updatedAt: new Date(updateTime).toISOString(),
    lastAppliedAt: designs.find(other => other.id === id)?.lastAppliedAt ?? null,
  };
  return [design, ...designs.filter(other => other.id !== id)];
}
