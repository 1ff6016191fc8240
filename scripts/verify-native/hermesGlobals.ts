import { SourceMap, type SourceMapping } from 'node:module';

import { uniq } from 'es-toolkit/array';

import {
  getPackageDirectory,
  getPackageName,
  type ReleaseBundle,
  getModulePath,
} from '../releaseBundle';
import { AVAILABLE_GLOBALS } from './availableGlobals';
import { findGlobalReferences } from './globalReferences';
import { REVIEWED_GLOBALS } from './reviewedGlobals';

/** Metro, React Native and Worklets inject names such as `__d`, `_WORKLET` and `RN$Bridgeless`. */
const INJECTED_NAME_PATTERN = /^(_|RN\$)/;

function isReviewed(name: string, modulePath: string): boolean {
  const packageDirectory = getPackageDirectory(modulePath);
  const packageName = packageDirectory === null ? '' : getPackageName(packageDirectory);
  return packageName === 'react-native' || (REVIEWED_GLOBALS[packageName] ?? []).includes(name);
}

/** Jest runs on Node, where a global that Hermes lacks goes unnoticed. */
export function checkHermesGlobals(
  bundle: Pick<ReleaseBundle, 'code' | 'sourceMapJson'>,
): string[] {
  const sourceMap = new SourceMap(JSON.parse(bundle.sourceMapJson));
  const problems = findGlobalReferences(bundle.code)
    .filter(({ name }) => !AVAILABLE_GLOBALS.has(name) && !INJECTED_NAME_PATTERN.test(name))
    .flatMap(({ name, lineIndex, columnIndex }) => {
      const entry: Partial<SourceMapping> = sourceMap.findEntry(lineIndex, columnIndex);
      const modulePath = getModulePath(entry.originalSource ?? '(generated code)');
      return isReviewed(name, modulePath)
        ? []
        : `${modulePath} uses ${name}. If that is safe, record why in reviewedGlobals.ts.`;
    });
  return uniq(problems);
}
