import path from 'node:path';

/** Playwright's global set-up. Workers inherit `PREVIEW_URL`; if it is set, that server is used. */
export default async function startPreviewServer(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, '../../../dev/preview/vite.config.mts'),
    logLevel: 'warn',
    server: { host: '127.0.0.1', port: 0, hmr: false, watch: null },
  });
  await server.listen();
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
