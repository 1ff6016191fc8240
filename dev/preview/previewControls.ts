import mitt from 'mitt';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The simulated phone's state. Each key is also a URL parameter. */
export const phoneSettingsSchema = z.object({
  camera: z.enum(['granted', 'denied', 'noCamera']).default('granted'),
  notifications: z.enum(['notDetermined', 'granted', 'denied']).default('notDetermined'),
  exactAlarms: z.enum(['granted', 'denied']).default('granted'),
  network: z.enum(['online', 'offline']).default('online'),
  storage: z.enum(['working', 'stalled', 'failing']).default('working'),
  appState: z.enum(['foreground', 'background']).default('foreground'),
});

export type PhoneSettings = z.infer<typeof phoneSettingsSchema>;

/** Drives the stand-ins from the side panel, the browser console and browser tests. */
export interface PreviewControls {
  settings: StoreApi<PhoneSettings>;
  /** Passes `text` to the scanner, if one is active. */
  scanCode(text: string): void;
  subscribeToScans(listener: (text: string) => void): () => void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

function createPreviewControls(): PreviewControls {
  const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
  const scans = mitt<{ scan: string }>();
  return {
    settings: createStore(() => phoneSettingsSchema.parse(parameters)),
    scanCode: text => scans.emit('scan', text),
    subscribeToScans(listener) {
      scans.on('scan', listener);
      return () => scans.off('scan', listener);
    },
  };
}

/** Inside the workbench's frame, returns the controls of the workbench. */
export function getPreviewControls(): PreviewControls {
  window.previewControls =
    window.frameElement === null ? createPreviewControls() : window.parent.previewControls;
  return window.previewControls;
}
