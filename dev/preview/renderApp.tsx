import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import type { PreviewControls } from './previewControls';
import { createPreviewDependencies } from './stand-ins/previewDependencies';
import { createSystemUiStore } from './stand-ins/systemUiStore';
import { SystemOverlay } from './ui/SystemOverlay';

export async function renderApp(controls: PreviewControls): Promise<void> {
  // The bottom sheet calls `currentlyFocusedInput`; react-native-web has only its older name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  const systemUi = createSystemUiStore();
  const dependencies = await createPreviewDependencies(controls, systemUi);
  createRoot(document.getElementById('root')!).render(<App dependencies={dependencies} />);
  createRoot(document.getElementById('overlay')!).render(
    <SystemOverlay controls={controls} systemUi={systemUi} />,
  );
}
