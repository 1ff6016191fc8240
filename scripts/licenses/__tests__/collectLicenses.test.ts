import { collectLicenses, unwrapParagraphs } from '../collectLicenses';

function listNames(modulePaths: string[]): string[] {
  return collectLicenses(modulePaths).map(entry => entry.name);
}

it('joins wrapped lines and keeps paragraphs', () => {
  expect(unwrapParagraphs('  one\r\n  two\r\n\r\n\r\nthree\n')).toBe('one two\n\nthree');
});

it('lists the fonts', () => {
  expect(listNames([])).toContain('Geist and Geist Mono');
});

it('lists a bundled transitive dependency once', () => {
  const names = listNames(['node_modules/scheduler/index.js', 'node_modules/scheduler/native.js']);
  expect(names.filter(name => name === 'scheduler')).toHaveLength(1);
});

it('omits an installed package that is not bundled', () => {
  expect(listNames([])).not.toContain('metro');
});
