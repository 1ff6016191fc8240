import { listReferencedPaths, listUndefinedObjectIds } from '../iosProject';

const DEFINED_ID = 'A'.repeat(24);
const UNDEFINED_ID = 'B'.repeat(24);

function formatFileReference(path: string, sourceTree = '"<group>"'): string {
  return `\t\t${DEFINED_ID} = {isa = PBXFileReference; path = ${path}; sourceTree = ${sourceTree}; };`;
}

it.each([
  ['Glowsign/Info.plist', 'Glowsign/Info.plist'],
  ['"../src/assets/status-icons"', '../src/assets/status-icons'],
])('lists the file reference %s', (path, expectedPath) => {
  expect(listReferencedPaths(formatFileReference(path))).toEqual([expectedPath]);
});

it('lists the script of a build phase', () => {
  expect(listReferencedPaths('shellScript = "sh $SRCROOT/build.sh";')).toEqual(['build.sh']);
});

it.each([
  ['a build product', formatFileReference('Glowsign.app', 'BUILT_PRODUCTS_DIR')],
  ['a CocoaPods file', formatFileReference('"Target Support Files/Pods.xcconfig"')],
])('omits %s', (_description, project) => {
  expect(listReferencedPaths(project)).toEqual([]);
});

it('lists an object that is referenced and not defined', () => {
  const project = `\t\t${DEFINED_ID} = {isa = PBXBuildFile; fileRef = ${UNDEFINED_ID}; };`;
  expect(listUndefinedObjectIds(project)).toEqual([UNDEFINED_ID]);
});
