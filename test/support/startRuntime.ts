import { createI18n } from '../../src/i18n/createI18n';
import { createAppRuntime, type AppRuntime } from '../../src/stores/appRuntime';
import { startHarness, type Harness, type HarnessOptions } from './harness';

export interface RuntimeHarness extends Harness {
  /** `relaunch` replaces it, so do not keep a reference across one. */
  readonly runtime: AppRuntime;
}

/** Starts the services and stores, without React, against the mock relay. */
export async function startRuntime(options: HarnessOptions = {}): Promise<RuntimeHarness> {
  let runtime: AppRuntime | undefined;
  const harness = await startHarness(
    {
      async launch(dependencies) {
        runtime = createAppRuntime(dependencies, createI18n());
        await runtime.load();
        runtime.relay.reconnect();
      },
      kill: () => runtime?.dispose(),
      runStep: step => step(),
    },
    options,
  );
  return Object.defineProperty(harness as RuntimeHarness, 'runtime', { get: () => runtime });
}
