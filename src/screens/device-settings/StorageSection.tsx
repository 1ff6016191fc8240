import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { CommandStatus } from '../../components/device/CommandStatus';
import { InlineStatus } from '../../components/InlineStatus';
import { Pagination } from '../../components/Pagination';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { isCommandFailure } from '../../domain/commandResult';
import { getPage } from '../../domain/pagination';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanSend } from '../../hooks/useAvailability';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { spacing } from '../../theme/metrics';
import { FileRow } from './FileRow';
import { StorageSummary } from './StorageSummary';

interface StorageSectionProps {
  deviceId: string;
  onRefresh: () => void;
}

export function StorageSection({ deviceId, onRefresh }: StorageSectionProps): ReactElement {
  const { t } = useTranslation('deviceSettings');
  const canSend = useCanSend(deviceId);
  const usage = useStorageUsage(deviceId);
  const deviceFiles = useStore(useAppRuntime().deviceFiles.store, state => state.devices[deviceId]);
  const [pageIndex, setPageIndex] = useState(0);

  const listing = deviceFiles?.listing ?? null;
  // Largest first, because the list is mostly used to free storage.
  const files = [...(listing?.files ?? [])].sort((left, right) => right.sizeBytes - left.sizeBytes);
  const page = getPage(files, pageIndex);

  function renderListStatus(): ReactElement | null {
    if (canSend && deviceFiles && isCommandFailure(deviceFiles.listCommand)) {
      return (
        <CommandStatus deviceId={deviceId} command={deviceFiles.listCommand} onRetry={onRefresh} />
      );
    }
    if (listing === null) {
      return canSend ? (
        <InlineStatus status="pending" message={t('storage.loading')} />
      ) : (
        <InlineStatus status="idle" message={t('storage.unavailable')} />
      );
    }
    return files.length === 0 ? <InlineStatus status="idle" message={t('storage.empty')} /> : null;
  }

  const listStatus = renderListStatus();
  const refreshButton = (
    <Button
      variant="link"
      label={t('storage.refresh')}
      isDisabled={!canSend}
      onPress={onRefresh}
      style={styles.refresh}
    />
  );

  return (
    <>
      <SectionTitle title={t('storage.title')} trailing={refreshButton} />
      <RowGroup>
        {usage && <StorageSummary usage={usage} files={listing?.files ?? null} />}
        {listStatus && <View style={styles.status}>{listStatus}</View>}
        {page.items.map(file => (
          <FileRow key={file.name} deviceId={deviceId} file={file} />
        ))}
      </RowGroup>
      <Pagination pageIndex={page.pageIndex} pageCount={page.pageCount} onChange={setPageIndex} />
    </>
  );
}

const styles = StyleSheet.create({
  refresh: { marginVertical: -spacing.md },
  status: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
