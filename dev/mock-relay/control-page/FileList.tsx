import type { ReactElement } from 'react';

import type { DisplayCardProps } from './DisplayCard';

function formatByteCount(byteCount: number): string {
  return `${byteCount.toLocaleString('en-GB')} bytes`;
}

export function FileList({ display: { files, state }, onChange }: DisplayCardProps): ReactElement {
  return (
    <div className="group">
      <div className="row">
        Storage
        <small>{formatByteCount(state.storageTotal - state.storageUsed)} free</small>
      </div>
      <progress aria-label="Storage used" value={state.storageUsed} max={state.storageTotal} />
      {files.map(({ name, kind, sizeBytes }) => (
        <div key={name} className="row file">
          <span>
            {name}
            <small>{formatByteCount(sizeBytes)}</small>
          </span>
          {kind !== 'other' && (
            <button
              aria-label={`Show ${name}`}
              onClick={() => onChange({ type: 'showFile', name })}
            >
              Show
            </button>
          )}
          <button
            className="destructive"
            aria-label={`Delete ${name}`}
            onClick={() => onChange({ type: 'deleteFile', name })}
          >
            Delete
          </button>
        </div>
      ))}
    </div>
  );
}
