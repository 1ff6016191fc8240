import { existsSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../package.json';
import { listProjectDirectory, readProjectFile, resolveProjectPath } from '../projectPaths';
import { findMatches } from './findMatches';

const PROJECT_FILE_PATH = 'ios/Glowsign.xcodeproj/project.pbxproj';
const ASSET_CATALOG_PATH = 'Glowsign/Images.xcassets';
const OBJECT_ID_PATTERN = /\b([0-9A-F]{24})\b/g;
const OBJECT_DEFINITION_PATTERN = /^\t\t([0-9A-F]{24})\b.* = \{/gm;

/** Paths relative to ios/. Build products and the files that `pod install` writes are left out. */
export function listReferencedPaths(project: string): string[] {
  return [
    ...findMatches(
      project,
      /isa = PBXFileReference;.* path = "?([^";]+)"?; sourceTree = "<group>"/g,
    ),
    ...findMatches(project, /\$SRCROOT\/([\w.-]+)/g),
  ].filter(filePath => !filePath.startsWith('Target Support Files/'));
}

export function listUndefinedObjectIds(project: string): string[] {
  const definedIds = findMatches(project, OBJECT_DEFINITION_PATTERN);
  return findMatches(project, OBJECT_ID_PATTERN).filter(id => !definedIds.includes(id));
}

function listAssetCatalogPaths(): string[] {
  return listProjectDirectory('ios', ASSET_CATALOG_PATH)
    .filter(setName => setName.endsWith('set'))
    .flatMap(setName => {
      const contents = readProjectFile('ios', ASSET_CATALOG_PATH, setName, 'Contents.json');
      return findMatches(contents, /"filename" ?: "([^"]+)"/g).map(fileName =>
        path.join(ASSET_CATALOG_PATH, setName, fileName),
      );
    });
}

export function checkIosReferences(): string[] {
  const project = readProjectFile(PROJECT_FILE_PATH);
  const missingPaths = [...listReferencedPaths(project), ...listAssetCatalogPaths()].filter(
    filePath => !existsSync(resolveProjectPath('ios', filePath)),
  );
  return [
    ...missingPaths.map(filePath => `ios/${filePath} does not exist.`),
    ...listUndefinedObjectIds(project).map(id => `${PROJECT_FILE_PATH} has no object ${id}.`),
  ];
}

export function checkIosFonts(): string[] {
  const project = readProjectFile(PROJECT_FILE_PATH);
  const infoPlist = readProjectFile('ios/Glowsign/Info.plist');
  return listProjectDirectory('src/assets/fonts')
    .filter(fileName => fileName.endsWith('.ttf'))
    .filter(
      fileName =>
        !project.includes(`/* ${fileName} in Resources */,`) ||
        !infoPlist.includes(`<string>${fileName}</string>`),
    )
    .map(fileName => `${fileName} must be in the Resources build phase and in UIAppFonts.`);
}

export function checkIosVersion(): string[] {
  return findMatches(readProjectFile(PROJECT_FILE_PATH), /MARKETING_VERSION = ([^;]+);/g)
    .filter(marketingVersion => marketingVersion !== version)
    .map(marketingVersion => `MARKETING_VERSION is ${marketingVersion}; expected ${version}.`);
}
