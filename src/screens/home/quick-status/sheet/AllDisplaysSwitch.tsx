import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RowGroup } from '../../../../components/RowGroup';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useAppRuntime } from '../../../../hooks/useAppRuntime';
import { useDeviceIds } from '../../../../hooks/useDevices';

interface AllDisplaysSwitchProps {
  onlineIds: readonly string[];
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Renders nothing while only one device is paired. */
export function AllDisplaysSwitch({
  onlineIds,
  value,
  onChange,
}: AllDisplaysSwitchProps): ReactElement | null {
  const { t } = useTranslation('quickStatus');
  const nicknames = useStore(useAppRuntime().devices.store, ({ devices }) =>
    onlineIds.map(id => devices[id]?.nickname).join(', '),
  );

  return useDeviceIds().length > 1 ? (
    <RowGroup variant="outlined">
      <SwitchRow
        title={t('sheet.allDisplays')}
        subtitle={nicknames || t('sheet.noneOnline')}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  ) : null;
}
