import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DependenciesContext } from './hooks/useDependencies';
import { createI18n } from './i18n/createI18n';
import { AppContent } from './navigation/AppContent';
import type { AppDependencies } from './platform/appDependencies';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';

export interface AppProps {
  dependencies: AppDependencies;
}

export function App({ dependencies }: AppProps): ReactElement {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <DependenciesContext value={dependencies}>
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <AppContent i18n={i18n} />
            </ErrorBoundary>
          </DependenciesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
