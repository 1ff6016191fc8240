import { existsSync } from 'node:fs';
import path from 'node:path';

import { listProjectDirectory, readProjectFile, resolveProjectPath } from '../projectPaths';
import { findMatches } from './findMatches';
import { listNativeLibraries } from './toolchain';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES_PATH = 'android/app/src/main/res';
const PERMISSION_PATTERN = /<uses-permission\s+android:name="([^"]+)"/g;
/** `abc_` resources belong to AppCompat. */
const RESOURCE_REFERENCE_PATTERN = /[">]@(\w+\/(?!abc_)\w+)/g;

/** Each as `<type>/<name>`. `filePath` is `<type>[-<qualifier>]/<file name>`. */
function listDefinedResources(filePath: string): string[] {
  const [type] = filePath.split(/[-/]/);
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  const definitions = readProjectFile(RESOURCES_PATH, filePath).matchAll(/<(\w+) name="(\w+)"/g);
  return [...definitions].map(([, tag, name]) => `${tag}/${name}`);
}

export function checkAndroidResources(): string[] {
  const filePaths = listProjectDirectory(RESOURCES_PATH)
    .filter(name => !name.startsWith('.'))
    .flatMap(directory =>
      listProjectDirectory(RESOURCES_PATH, directory).map(fileName => `${directory}/${fileName}`),
    );
  const definedResources = filePaths.flatMap(listDefinedResources);
  const xml = filePaths
    .filter(filePath => filePath.endsWith('.xml'))
    .map(filePath => readProjectFile(RESOURCES_PATH, filePath))
    .join('\n');
  return findMatches(readProjectFile(MANIFEST_PATH) + xml, RESOURCE_REFERENCE_PATTERN)
    .filter(resource => !definedResources.includes(resource))
    .map(resource => `@${resource} is not defined.`);
}

/** Covers the manifests in npm packages, not those inside AAR files. */
export function checkAndroidPermissions(): string[] {
  const reviewedPermissions = findMatches(readProjectFile(MANIFEST_PATH), PERMISSION_PATTERN);
  return listNativeLibraries()
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)))
    .flatMap(manifestPath =>
      findMatches(readProjectFile(manifestPath), PERMISSION_PATTERN)
        .filter(permission => !reviewedPermissions.includes(permission))
        .map(permission => `${manifestPath} adds ${permission}: declare or remove it.`),
    );
}

export function checkFrescoVersion(): string[] {
  const versionCatalog = readProjectFile('node_modules/react-native/gradle/libs.versions.toml');
  const [frescoVersion] = findMatches(versionCatalog, /^fresco = "([^"]+)"/gm);
  const expectedDependency = `"com.facebook.fresco:animated-gif:${frescoVersion}"`;
  return readProjectFile('android/app/build.gradle').includes(expectedDependency)
    ? []
    : [`android/app/build.gradle must depend on ${expectedDependency}.`];
}
