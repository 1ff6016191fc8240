import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceHeader } from '../../components/device/DeviceHeader';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { EditorWorkspace } from './EditorWorkspace';
import { useEditorSession } from './hooks/useEditorSession';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { state, retry } = useEditorSession(route.params);

  if (state.status === 'ready') {
    return <EditorWorkspace session={state.session} />;
  }
  return (
    <Screen header={<DeviceHeader deviceId={route.params.deviceId} title={t('title')} />}>
      {state.status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={FileX}
          tone="red"
          title={t(`load.${state.status}.title`)}
          message={t(`load.${state.status}.message`)}
          action={
            state.status === 'failed' ? { label: t('common:retry'), onPress: retry } : undefined
          }
        />
      )}
    </Screen>
  );
}
