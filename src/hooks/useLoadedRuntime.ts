import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { AppDependencies } from '../platform/appDependencies';
import { createAppRuntime, type AppRuntime } from '../stores/appRuntime';

/** Owns one runtime for the life of the component. Null until the stored data has been loaded. */
export function useLoadedRuntime(dependencies: AppDependencies, i18n: I18n): AppRuntime | null {
  const [loadedRuntime, setLoadedRuntime] = useState<AppRuntime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const runtime = createAppRuntime(dependencies, i18n);
    let isMounted = true;
    runtime
      .load()
      .then(() => {
        if (isMounted) {
          runtime.relay.reconnect();
          setLoadedRuntime(runtime);
        }
      })
      .catch(showBoundary);
    return () => {
      isMounted = false;
      runtime.dispose();
    };
  }, [dependencies, i18n, showBoundary]);

  return loadedRuntime;
}
