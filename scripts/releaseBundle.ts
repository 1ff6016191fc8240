import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { uniq } from 'es-toolkit/array';

import { PROJECT_ROOT } from './projectPaths';
import { runReactNativeCli } from './runCommand';

export const PLATFORMS = ['ios', 'android'] as const;

export type PlatformName = (typeof PLATFORMS)[number];

/** The `.invalid` top-level domain is reserved and never resolves (RFC 2606). */
export const PLACEHOLDER_RELAY_URL = 'wss://relay.invalid';

export interface ReleaseBundle {
  filePath: string;
  code: string;
  sourceMapJson: string;
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
}

export function getModulePath(sourcePath: string): string {
  return path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, sourcePath)).replace(/\\/g, '/');
}

/** Bundles as Gradle and Xcode do for Hermes: without minification. */
export async function buildReleaseBundle(
  platform: PlatformName,
  outputDirectory: string,
  relayUrl: string = PLACEHOLDER_RELAY_URL,
): Promise<ReleaseBundle> {
  const filePath = path.join(outputDirectory, `${platform}.bundle.js`);
  const sourceMapPath = `${filePath}.map`;
  await runReactNativeCli(
    [
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${filePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { GLOWSIGN_RELAY_URL: relayUrl },
  );
  const sourceMapJson = await readFile(sourceMapPath, 'utf8');
  const { sources } = JSON.parse(sourceMapJson) as { sources: string[] };
  return {
    filePath,
    code: await readFile(filePath, 'utf8'),
    sourceMapJson,
    modulePaths: sources.map(getModulePath),
  };
}

/** The innermost `node_modules/<name>` of `modulePath`, or null for the app's own modules. */
export function getPackageDirectory(modulePath: string): string | null {
  return /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(modulePath)?.[0] ?? null;
}

export function getPackageName(packageDirectory: string): string {
  return packageDirectory.replace(/^.*node_modules\//, '');
}

export function listPackageDirectories(modulePaths: string[]): string[] {
  return uniq(modulePaths.flatMap(modulePath => getPackageDirectory(modulePath) ?? []));
}
