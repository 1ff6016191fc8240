import type { Scene } from './design';

/** The `FileStore` names that `scene` references. */
export function listSceneFileNames({ background, elements }: Scene): string[] {
  return [
    ...(background.type === 'image' ? [background.fileName] : []),
    ...elements.flatMap(element => (element.kind === 'text' ? [] : [element.fileName])),
  ];
}
