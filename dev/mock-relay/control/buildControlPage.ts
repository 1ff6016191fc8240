import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { HttpResource } from './controlListener';

const PAGE_DIRECTORY = path.join(__dirname, '../control-page');

/** Bundles the control page in memory. Returns its resources by URL path. */
export async function buildControlPage(): Promise<Map<string, HttpResource>> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PAGE_DIRECTORY, 'main.tsx'), path.join(PAGE_DIRECTORY, 'page.css')],
    outdir: PAGE_DIRECTORY,
    write: false,
    bundle: true,
    minify: true,
    loader: { '.ttf': 'dataurl' },
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
  });
  const html = await readFile(path.join(PAGE_DIRECTORY, 'index.html'));
  const resources = new Map<string, HttpResource>([
    ['/', { contentType: 'text/html', body: html }],
  ]);
  for (const file of outputFiles) {
    const contentType = file.path.endsWith('.css') ? 'text/css' : 'text/javascript';
    resources.set(`/${path.basename(file.path)}`, { contentType, body: file.contents });
  }
  return resources;
}
