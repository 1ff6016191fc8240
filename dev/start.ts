import { systemClock } from '../src/platform/clock';
import { buildControlPage } from './mock-relay/control/buildControlPage';
import { createControlListener } from './mock-relay/control/controlListener';
import { startMockRelay } from './mock-relay/startMockRelay';
import { getBundlers, runBundler } from './servers/bundlers';
import { parseDevOptions } from './servers/devOptions';
import { assertPortIsFree, waitForPort } from './servers/network';
import { formatStartupSummary } from './servers/startupSummary';
import { subscribeToStopRequests } from './servers/stopRequests';

const RELAY_LATENCY_MS = 80;

/** Runs the mock relay, Metro and the preview until a stop signal or the exit of a bundler. */
async function runServers(): Promise<void> {
  const options = parseDevOptions(process.argv.slice(2), process.env);
  const { host, ports } = options;
  for (const [variableName, port] of Object.entries(ports)) {
    await assertPortIsFree(variableName, port, host);
  }

  const pageResources = await buildControlPage();
  const relay = await startMockRelay({
    host,
    port: ports.RELAY_PORT,
    clock: systemClock,
    latencyMs: RELAY_LATENCY_MS,
    createRequestListener: startedRelay => createControlListener(startedRelay, pageResources),
  });

  const shutdown = new AbortController();
  subscribeToStopRequests(() => shutdown.abort());
  const exits = getBundlers(options).map(bundler =>
    runBundler(bundler, ports.RELAY_PORT, shutdown.signal),
  );
  Promise.all(Object.values(ports).map(port => waitForPort(port, shutdown.signal))).then(
    () => console.log(formatStartupSummary(options)),
    () => console.error('The servers stopped before they were ready.'),
  );

  const firstExitDescription = await Promise.race(exits);
  if (!shutdown.signal.aborted) {
    console.error(`${firstExitDescription} Stopping the other servers.`);
    process.exitCode = 1;
    shutdown.abort();
  }
  await Promise.all([...exits, relay.dispose()]);
}

runServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
