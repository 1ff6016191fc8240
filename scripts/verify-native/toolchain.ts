import { readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { listProjectDirectory, readProjectFile, resolveProjectPath } from '../projectPaths';
import type { PlatformName, ReleaseBundle } from '../releaseBundle';
import { runCommand, runNodeScript, runReactNativeCli } from '../runCommand';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PlatformName, object | null> }>;
}

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function readManifest(packageName: string): { version: string; codegenConfig?: { name: string } } {
  return JSON.parse(readProjectFile('node_modules', packageName, 'package.json'));
}

export function listNativeLibraries(): string[] {
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      listProjectDirectory('node_modules', name).some(fileName => fileName.endsWith('.podspec')),
  );
}

export async function checkPatches(): Promise<string[]> {
  const problems: string[] = [];
  for (const fileName of listProjectDirectory('patches')) {
    const nameParts = path.basename(fileName, '.patch').split('+');
    const patchedVersion = nameParts.pop();
    const { version } = readManifest(nameParts.join('/'));
    if (version !== patchedVersion) {
      problems.push(`patches/${fileName} does not match the installed version ${version}.`);
    }
    // A patch can be reversed only where it is applied. --check writes nothing.
    await runCommand('git', ['apply', '--check', '--reverse', `patches/${fileName}`]);
  }
  return problems;
}

export async function checkAutolinking(): Promise<string[]> {
  const config: AutolinkingConfig = JSON.parse(await runReactNativeCli(['config']));
  return listNativeLibraries()
    .filter(name => {
      const platforms = config.dependencies[name]?.platforms;
      return !platforms?.ios || !platforms.android;
    })
    .map(name => `${name} is not linked on both platforms.`);
}

export async function checkCodegen(
  platform: PlatformName,
  outputDirectory: string,
): Promise<string[]> {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  await runNodeScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const outputPaths = readdirSync(codegenDirectory, { recursive: true, encoding: 'utf8' });
  return listNativeLibraries()
    .flatMap(name => readManifest(name).codegenConfig?.name ?? [])
    .filter(specName => !outputPaths.some(outputPath => outputPath.includes(specName)))
    .map(specName => `Codegen wrote no file for ${specName}.`);
}

export async function checkHermesCompilation({ filePath }: ReleaseBundle): Promise<string[]> {
  const executablePath = resolveProjectPath(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
  );
  await runCommand(executablePath, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    `${filePath}.hbc`,
    filePath,
  ]);
  return [];
}
