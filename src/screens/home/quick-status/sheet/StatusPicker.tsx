import { useState, type ReactElement } from 'react';

import type { QuickStatus } from '../../../../domain/designs/quickStatus';
import { StatusTile } from '../StatusTile';
import { TileRow } from '../TileRow';
import { useTileWidth } from '../useTileWidth';

interface StatusPickerProps {
  statuses: readonly QuickStatus[];
  value: QuickStatus;
  onChange: (status: QuickStatus) => void;
}

/** The number of tiles left visible before the one that is selected at first. */
const LEADING_TILE_COUNT = 2;

export function StatusPicker({ statuses, value, onChange }: StatusPickerProps): ReactElement {
  const tileWidth = useTileWidth(statuses.length);
  const [initialIndex] = useState(() => statuses.findIndex(({ id }) => id === value.id));

  return (
    <TileRow initialOffset={Math.max(0, initialIndex - LEADING_TILE_COUNT) * tileWidth}>
      {statuses.map(status => (
        <StatusTile
          key={status.id}
          role="radio"
          status={status}
          width={tileWidth}
          isMarked={status.id === value.id}
          aria-checked={status.id === value.id}
          onPress={() => onChange(status)}
        />
      ))}
    </TileRow>
  );
}
