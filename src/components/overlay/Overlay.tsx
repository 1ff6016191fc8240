import { omit } from 'es-toolkit/object';
import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { type OverlayKind, useOverlayStore } from './overlayStore';

interface OverlayProps {
  kind: OverlayKind;
  children: ReactNode;
  onRequestClose: () => void;
}

/**
 * Renders its children in OverlayHost, above the navigator. They see only the contexts provided
 * above UiProvider. React Native's Modal is not used because iOS presents one at a time, and drops
 * a system picker that opens while a Modal is closing.
 */
export function Overlay({ kind, children, onRequestClose }: OverlayProps): null {
  const store = useOverlayStore();
  const id = useId();

  useLayoutEffect(() => {
    // The keyboard of an input underneath would cover the overlay.
    Keyboard.dismiss();
    return () => store.setState(entries => omit(entries, [id]), true);
  }, [id, store]);

  useLayoutEffect(() => {
    store.setState({ [id]: { id, kind, content: children, onRequestClose } });
  }, [children, id, kind, onRequestClose, store]);

  return null;
}
