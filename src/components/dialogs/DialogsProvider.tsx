import { Fragment, type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { OverlayHost } from '../overlay/OverlayHost';
import { ChoiceDialog } from './ChoiceDialog';
import { PromptDialog } from './PromptDialog';
import { type Dialogs, DialogsContext } from './useDialogs';

interface DialogRequest {
  key: number;
  element: ReactElement;
  cancel: () => void;
}

type RenderDialog<Result> = (onResult: (result: Result | null) => void) => ReactElement;

/** A new request cancels the open one, so a double tap cannot run a confirmed action twice. */
function createDialogs(showRequest: (request: DialogRequest | null) => void): Dialogs {
  let latestRequest: DialogRequest | null = null;

  function openDialog<Result>(renderDialog: RenderDialog<Result>): Promise<Result | null> {
    return new Promise(resolve => {
      latestRequest?.cancel();
      latestRequest = {
        key: (latestRequest?.key ?? 0) + 1,
        cancel: () => resolve(null),
        element: renderDialog(result => {
          showRequest(null);
          resolve(result);
        }),
      };
      showRequest(latestRequest);
    });
  }

  const choose: Dialogs['choose'] = options =>
    openDialog(onResult => <ChoiceDialog {...options} onResult={onResult} />);

  return {
    choose,
    promptText: options =>
      openDialog(onResult => <PromptDialog {...options} onResult={onResult} />),
    async confirm({ confirmLabel, ...options }) {
      const variant = options.tone === 'red' ? 'danger' : 'primary';
      const result = await choose({
        ...options,
        choices: [{ value: true, label: confirmLabel, variant }],
      });
      return result === true;
    },
  };
}

/** Encloses the overlay host, so that the content of a sheet can open a dialog. */
export function DialogsProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<DialogRequest | null>(null);
  const dialogs = useMemo(() => createDialogs(setRequest), []);

  return (
    <DialogsContext value={dialogs}>
      <OverlayHost>
        {children}
        {request && <Fragment key={request.key}>{request.element}</Fragment>}
      </OverlayHost>
    </DialogsContext>
  );
}
