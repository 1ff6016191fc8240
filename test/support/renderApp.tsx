import { act, render, type RenderResult } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../src/App';
import { startHarness, type Harness, type HarnessOptions } from './harness';

export interface AppHarness extends Harness {
  /** The number of React commits since launch. */
  getCommitCount(): number;
}

/** Renders the whole app, connected to the mock relay over a loopback WebSocket. */
export async function renderApp(options: HarnessOptions = {}): Promise<AppHarness> {
  let rendered: RenderResult | undefined;
  let commitCount = 0;
  const harness = await startHarness(
    {
      async launch(dependencies) {
        rendered = render(
          <Profiler id="app" onRender={() => (commitCount += 1)}>
            <App dependencies={dependencies} />
          </Profiler>,
        );
        await act(() => new Promise<void>(resolve => setImmediate(resolve)));
      },
      kill() {
        rendered?.unmount();
        rendered = undefined;
      },
      runStep: step => act(step),
    },
    options,
  );
  return { ...harness, getCommitCount: () => commitCount };
}
