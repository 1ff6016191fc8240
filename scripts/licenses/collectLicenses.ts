import { uniqBy } from 'es-toolkit/array';

import { dependencies } from '../../package.json';
import { listProjectDirectory, readProjectFile } from '../projectPaths';
import { getPackageName, listPackageDirectories } from '../releaseBundle';

export interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Joins the lines of each paragraph, so that the text wraps to the width of a phone. */
export function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function readPackageLicense(packageDirectory: string): LicenseEntry {
  const name = getPackageName(packageDirectory);
  const { license } = JSON.parse(readProjectFile(packageDirectory, 'package.json'));
  if (typeof license !== 'string') {
    throw new Error(`${packageDirectory}/package.json has no "license" string.`);
  }
  const text = listProjectDirectory(packageDirectory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => unwrapParagraphs(readProjectFile(packageDirectory, fileName)))
    .join('\n\n');
  return {
    name,
    license,
    // Some packages declare a licence and publish no licence file.
    text: text || `Licensed under ${license}: https://spdx.org/licenses/${license}.html`,
  };
}

/** The fonts, the direct dependencies and each package that owns one of `bundledModulePaths`. */
export function collectLicenses(bundledModulePaths: string[]): LicenseEntry[] {
  const packageDirectories = [
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ...listPackageDirectories(bundledModulePaths),
  ];
  const packageLicenses = uniqBy(packageDirectories, getPackageName)
    .map(readPackageLicense)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const fontLicense = {
    name: 'Geist and Geist Mono',
    license: 'OFL-1.1',
    text: unwrapParagraphs(readProjectFile('src/assets/fonts/OFL.txt')),
  };
  return [fontLicense, ...packageLicenses];
}
