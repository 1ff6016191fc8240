import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_ROOT } from './projectPaths';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves with stdout. On a non-zero exit code, rejects with stderr in the message. */
export async function runCommand(
  executablePath: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(executablePath, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...environment },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runNodeScript(
  scriptPath: string,
  args: string[],
  environment?: Record<string, string>,
): Promise<string> {
  return runCommand(process.execPath, [scriptPath, ...args], environment);
}

export function runReactNativeCli(
  args: string[],
  environment?: Record<string, string>,
): Promise<string> {
  return runNodeScript('node_modules/react-native/cli.js', args, environment);
}
