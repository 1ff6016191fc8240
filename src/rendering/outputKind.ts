import type { Scene } from '../domain/designs/design';

export type OutputKind = 'image' | 'gif';

export function getOutputKind({ background, elements }: Scene): OutputKind {
  const hasGifBackground = background.type === 'image' && background.kind === 'gif';
  return hasGifBackground || elements.some(element => element.kind === 'gif') ? 'gif' : 'image';
}
