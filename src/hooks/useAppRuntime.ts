import { createContext } from 'react';

import type { AppRuntime } from '../stores/appRuntime';
import { useRequiredContext } from './useRequiredContext';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppRuntimeContext, 'AppRuntimeContext');
}
