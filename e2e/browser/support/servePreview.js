import { once } from 'node:events';
import { createServer } from 'node:http';
import serveStatic from 'serve-handler';

const PREVIEW_DIRECTORY = 'dev/build/preview';

/** Serves the exported preview, unless `PREVIEW_URL` names a running one. Resolves to `{url, close}`. */
export async function servePreview() {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close() {} };
  const server = createServer((request, response) =>
    serveStatic(request, response, { public: PREVIEW_DIRECTORY })
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
