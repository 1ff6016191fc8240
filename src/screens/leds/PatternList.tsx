import { type ReactElement, useCallback } from 'react';

import { RowGroup } from '../../components/RowGroup';
import { IDLE_COMMAND } from '../../domain/commandResult';
import type { PatternId } from '../../domain/patterns/catalog';
import type { Pattern } from '../../domain/patterns/pattern';
import { useCanSend } from '../../hooks/useAvailability';
import { useControlCommand } from '../../hooks/useControlCommand';
import { useDeviceState } from '../../hooks/useDeviceState';
import { PatternRow } from './PatternRow';
import { useLedSelection } from './useLedSelection';
import { useRequestedPatternId } from './useRequestedPatternId';

interface PatternListProps {
  deviceId: string;
  patterns: ReadonlyArray<Pattern<PatternId>>;
}

export function PatternList({ deviceId, patterns }: PatternListProps): ReactElement {
  const canSend = useCanSend(deviceId);
  const command = useControlCommand(deviceId, 'led');
  const requestedId = useRequestedPatternId(deviceId);
  const selectedId = useDeviceState(deviceId, ({ ledState }) =>
    ledState.mode === 'pattern' ? ledState.patternId : null,
  );
  const selection = useLedSelection(deviceId);
  const selectPattern = useCallback(
    (patternId: PatternId) => selection.select({ mode: 'pattern', patternId }),
    [selection],
  );

  return (
    <RowGroup>
      {patterns.map(pattern => (
        <PatternRow
          key={pattern.id}
          pattern={pattern}
          command={pattern.id === requestedId ? command : IDLE_COMMAND}
          isSelected={pattern.id === selectedId}
          isDisabled={!canSend}
          onSelect={selectPattern}
        />
      ))}
    </RowGroup>
  );
}
