/** Writes the licence list of the About screen and THIRD_PARTY_NOTICES.md. */
import { writeFileSync } from 'node:fs';

import { resolveProjectPath } from '../projectPaths';
import { buildReleaseBundle, PLATFORMS } from '../releaseBundle';
import { runNodeScript } from '../runCommand';
import { withTemporaryDirectory } from '../temporaryDirectory';
import { collectLicenses, type LicenseEntry } from './collectLicenses';

const JSON_PATH = 'src/assets/licenses.json';
const NOTICES_PATH = 'THIRD_PARTY_NOTICES.md';

function formatNotices(entries: LicenseEntry[]): string {
  return [
    '# Third-party notices',
    '',
    'The app contains these fonts and npm packages. Their licence texts are in',
    `[${JSON_PATH}](${JSON_PATH}) and on the About screen. \`npm run generate:licenses\``,
    'writes both files from the release bundles. Libraries that Gradle and CocoaPods resolve are not',
    'listed; see [docs/release.md](docs/release.md).',
    '',
    '| Component | Licence |',
    '| --- | --- |',
    ...entries.map(({ name, license }) => `| ${name} | ${license} |`),
  ].join('\n');
}

async function generateLicenses(outputDirectory: string): Promise<void> {
  const modulePaths: string[] = [];
  for (const platform of PLATFORMS) {
    modulePaths.push(...(await buildReleaseBundle(platform, outputDirectory)).modulePaths);
  }
  const entries = collectLicenses(modulePaths);
  writeFileSync(resolveProjectPath(JSON_PATH), JSON.stringify(entries));
  writeFileSync(resolveProjectPath(NOTICES_PATH), formatNotices(entries));
  await runNodeScript('node_modules/prettier/bin-prettier.js', [
    '--write',
    JSON_PATH,
    NOTICES_PATH,
  ]);
  console.log(`Wrote ${entries.length} licences to ${JSON_PATH} and ${NOTICES_PATH}.`);
}

void withTemporaryDirectory(generateLicenses);
