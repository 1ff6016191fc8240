import type { i18n as I18n } from 'i18next';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { PageBackground } from '../components/PageBackground';
import { StorageNotices } from '../components/StorageNotices';
import { UiProvider } from '../components/UiProvider';
import { AppRuntimeContext } from '../hooks/useAppRuntime';
import { useDependencies } from '../hooks/useDependencies';
import { useLoadedRuntime } from '../hooks/useLoadedRuntime';
import { useTheme } from '../theme/useTheme';
import { AppNavigation } from './AppNavigation';

/** Shows the empty page until the devices have loaded, so Welcome never flashes at launch. */
export function AppContent({ i18n }: { i18n: I18n }): ReactElement {
  const runtime = useLoadedRuntime(useDependencies(), i18n);
  const { scheme } = useTheme();

  return (
    <>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {runtime === null ? (
        <PageBackground />
      ) : (
        <AppRuntimeContext value={runtime}>
          <UiProvider>
            <AppNavigation />
            <StorageNotices />
          </UiProvider>
        </AppRuntimeContext>
      )}
    </>
  );
}
