import { useEffect, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PreviewControls } from '../previewControls';
import type { NotificationBanner, SystemUiStore } from '../stand-ins/systemUiStore';
import { SettingSelect } from './SettingSelect';

interface SystemOverlayProps {
  controls: PreviewControls;
  systemUi: SystemUiStore;
}

/** Stands in for the Settings app, which moves this app to the background while it is open. */
function SettingsDialog({ controls, systemUi }: SystemOverlayProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => {
    dialogRef.current?.showModal();
    controls.settings.setState({ appState: 'background' });
    return () => controls.settings.setState({ appState: 'foreground' });
  }, [controls]);

  return (
    <dialog
      ref={dialogRef}
      className="card"
      aria-label="Phone settings"
      onClose={() => systemUi.setState({ isSettingsOpen: false })}
    >
      <h2>Phone settings</h2>
      <SettingSelect controls={controls} name="camera" />
      <SettingSelect controls={controls} name="notifications" />
      <SettingSelect controls={controls} name="exactAlarms" />
      <form method="dialog" className="row">
        <button type="submit">Return to Glowsign</button>
      </form>
    </dialog>
  );
}

/** The notification banner and the Settings app of the simulated phone. */
export function SystemOverlay({ controls, systemUi }: SystemOverlayProps): ReactElement {
  const { banner, isSettingsOpen } = useStore(systemUi);
  const dismissBanner = (): void => systemUi.setState({ banner: null });

  function pressBanner({ onPress }: NotificationBanner): void {
    dismissBanner();
    controls.settings.setState({ appState: 'foreground' });
    onPress();
  }

  return (
    <>
      {banner !== null && (
        <section className="card notification" aria-label="Notification" aria-live="polite">
          <button type="button" className="message" onClick={() => pressBanner(banner)}>
            <strong>{banner.title}</strong>
            {banner.body}
          </button>
          <button type="button" aria-label="Dismiss notification" onClick={dismissBanner}>
            ×
          </button>
        </section>
      )}
      {isSettingsOpen && <SettingsDialog controls={controls} systemUi={systemUi} />}
    </>
  );
}
