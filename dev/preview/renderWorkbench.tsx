import { createRoot } from 'react-dom/client';

import { getRelayUrl } from './getRelayUrl';
import type { PreviewControls } from './previewControls';
import { Workbench } from './ui/Workbench';

export function renderWorkbench(controls: PreviewControls): void {
  createRoot(document.getElementById('root')!).render(
    <Workbench controls={controls} relayUrl={getRelayUrl()} />,
  );
}
