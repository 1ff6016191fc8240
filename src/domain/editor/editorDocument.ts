import { sortBy } from 'es-toolkit/array';

import type { Design, DesignElement } from '../designs/design';

/** The part of a design that the user edits. `elements` is ordered from back to front. */
export type EditorDocument = Pick<Design, 'name' | 'background' | 'elements'>;

export function createDocument({ name, background, elements }: EditorDocument): EditorDocument {
  return setElements({ name, background, elements }, sortBy(elements, ['z']));
}

export function findElement(
  { elements }: EditorDocument,
  elementId: string | null,
): DesignElement | undefined {
  return elements.find(element => element.id === elementId);
}

/** Numbers `z` in the order of `elements`. An element whose `z` is right keeps its identity. */
export function setElements(document: EditorDocument, elements: DesignElement[]): EditorDocument {
  return {
    ...document,
    elements: elements.map((element, z) => (element.z === z ? element : { ...element, z })),
  };
}

export function updateElement(
  document: EditorDocument,
  elementId: string,
  update: (element: DesignElement) => DesignElement,
): EditorDocument {
  const elements = document.elements.map(element =>
    element.id === elementId ? update(element) : element,
  );
  return { ...document, elements };
}

export function removeElement(document: EditorDocument, elementId: string): EditorDocument {
  const elements = document.elements.filter(element => element.id !== elementId);
  return setElements(document, elements);
}

/** A positive `offset` moves the element towards the front. */
export function reorderElement(
  document: EditorDocument,
  elementId: string,
  offset: number,
): EditorDocument {
  const index = document.elements.findIndex(element => element.id === elementId);
  const targetIndex = index + offset;
  if (index === -1 || targetIndex < 0 || targetIndex >= document.elements.length) {
    return document;
  }
  const elements = [...document.elements];
  elements.splice(targetIndex, 0, ...elements.splice(index, 1));
  return setElements(document, elements);
}

/** Blank text is invisible, so it lasts only while it is selected. */
export function removeBlankText(
  document: EditorDocument,
  selectedElementId: string | null,
): EditorDocument {
  const elements = document.elements.filter(
    element =>
      element.kind !== 'text' || element.text.trim() !== '' || element.id === selectedElementId,
  );
  return elements.length === document.elements.length ? document : setElements(document, elements);
}
