import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import { loadFonts } from './loadFonts';
import { getPreviewControls } from './previewControls';

const MIN_WORKBENCH_WIDTH = 900;

function shouldShowWorkbench(): boolean {
  const isFrameDisabled = new URLSearchParams(window.location.search).get('frame') === 'off';
  return !isFrameDisabled && window.frameElement === null && innerWidth >= MIN_WORKBENCH_WIDTH;
}

async function startPreview(): Promise<void> {
  const controls = getPreviewControls();
  if (shouldShowWorkbench()) {
    const [{ renderWorkbench }] = await Promise.all([import('./renderWorkbench'), loadFonts()]);
    renderWorkbench(controls);
    return;
  }
  // Skia reads the CanvasKit global when it is imported, so the app is imported afterwards.
  await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), loadFonts()]);
  const { renderApp } = await import('./renderApp');
  await renderApp(controls);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview failed to start: ${String(error)}`;
  console.error(error);
});
