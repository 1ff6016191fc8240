import { checkHermesGlobals } from '../hermesGlobals';

function checkModule(code: string, modulePath = 'src/example.ts'): string[] {
  const sourceMap = { version: 3, sources: [modulePath], names: [], mappings: 'AAAA' };
  return checkHermesGlobals({ code, sourceMapJson: JSON.stringify(sourceMap) });
}

it.each([
  ['structuredClone({})', 'structuredClone'],
  ['new TextDecoder()', 'TextDecoder'],
  ['new Intl.Segmenter()', 'Intl.Segmenter'],
])('reports %s', (code, expectedName) => {
  expect(checkModule(code)).toEqual([
    expect.stringContaining(`src/example.ts uses ${expectedName}.`),
  ]);
});

it.each([
  ['an available global', 'new Map()'],
  ['an available Intl member', 'new Intl.NumberFormat()'],
  ['a typeof test', 'typeof Buffer'],
  ['a local variable', '(function (Buffer) { return Buffer; })'],
  ['a property', '({ Buffer: 1 }).Buffer'],
])('accepts %s', (_description, code) => {
  expect(checkModule(code)).toEqual([]);
});

it('accepts a global in the package for which it was reviewed', () => {
  expect(checkModule('crypto.getRandomValues()', 'node_modules/uuid/dist/rng.js')).toEqual([]);
});

it('reports that global in another package', () => {
  expect(checkModule('crypto.getRandomValues()', 'node_modules/mitt/index.js')).toHaveLength(1);
});
