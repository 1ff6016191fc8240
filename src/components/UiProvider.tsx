import type { ReactElement, ReactNode } from 'react';

import { DialogsProvider } from './dialogs/DialogsProvider';
import { ToastHost } from './toast/ToastHost';

/** Hosts sheets, dialogs and toasts. Their content sees only the contexts provided above this. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <DialogsProvider>{children}</DialogsProvider>
      <ToastHost />
    </>
  );
}
