import { spawn } from 'node:child_process';
import path from 'node:path';

import type { DevOptions } from './devOptions';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

interface Bundler {
  name: string;
  /** A script under node_modules. It runs without a shell, so a signal reaches the server itself. */
  scriptPath: string;
  args: string[];
}

export function getBundlers({ host, ports }: DevOptions): Bundler[] {
  return [
    {
      name: 'Metro',
      scriptPath: 'react-native/cli.js',
      args: ['start', '--host', host, '--port', `${ports.RCT_METRO_PORT}`, '--no-interactive'],
    },
    {
      name: 'Vite',
      scriptPath: 'vite/bin/vite.js',
      args: [
        'dev/preview',
        '--host',
        host,
        '--port',
        `${ports.PREVIEW_PORT}`,
        '--strictPort',
        '--logLevel',
        'warn',
      ],
    },
  ];
}

/** Stops the bundler when `signal` aborts. Resolves with a description of its exit. */
export function runBundler(
  bundler: Bundler,
  relayPort: number,
  signal: AbortSignal,
): Promise<string> {
  const scriptPath = path.join(PROJECT_DIRECTORY, 'node_modules', bundler.scriptPath);
  const child = spawn(process.execPath, [scriptPath, ...bundler.args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, RELAY_PORT: `${relayPort}`, VITE_RELAY_PORT: `${relayPort}` },
    // Vite exits when its standard input ends, so it gets a pipe that lasts as long as this process.
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  signal.addEventListener('abort', () => child.kill());
  return new Promise(resolve => {
    child.on('error', error => resolve(`${bundler.name} failed to start: ${error.message}`));
    child.on('exit', (exitCode, signalName) =>
      resolve(`${bundler.name} exited with ${signalName ?? `code ${exitCode}`}.`),
    );
  });
}
