import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { UiProvider } from '../../src/components/UiProvider';
import { DependenciesContext } from '../../src/hooks/useDependencies';
import { createI18n } from '../../src/i18n/createI18n';
import { createFakeDependencies, type FakeDependencies } from '../fakes/fakeDependencies';

/** Renders a shared component with the providers that it needs, but without stores or a relay. */
export function renderComponent(element: ReactElement): FakeDependencies {
  const dependencies = createFakeDependencies({ relayUrl: 'ws://127.0.0.1' });
  const i18n = createI18n();

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <GestureHandlerRootView>
        <I18nextProvider i18n={i18n}>
          <DependenciesContext value={dependencies}>
            <UiProvider>{children}</UiProvider>
          </DependenciesContext>
        </I18nextProvider>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  return dependencies;
}
