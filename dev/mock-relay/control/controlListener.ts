import type { IncomingMessage, RequestListener } from 'node:http';
import { isIP } from 'node:net';
import { json } from 'node:stream/consumers';

import { parsePayload } from '../parsePayload';
import type { MockRelay } from '../startMockRelay';
import { controlActionSchema, runControlAction } from './controlActions';
import { createRelaySnapshot } from './relaySnapshot';

const CONTENT_TYPES_BY_KIND = {
  image: 'image/png',
  gif: 'image/gif',
  other: 'application/octet-stream',
};

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'self'; img-src 'self' data:; font-src data:; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
};

export interface HttpResource {
  /** Defaults to 200. */
  status?: number;
  contentType: string;
  body: string | Uint8Array;
}

function createTextResource(status: number, body: string): HttpResource {
  return { status, contentType: 'text/plain; charset=utf-8', body };
}

/** Requiring an IP address or `localhost` as the host also rules out DNS rebinding. */
function isSameOriginRequest({ headers: { host, origin } }: IncomingMessage): boolean {
  const hostname = new URL(`http://${host}`).hostname.replace(/^\[|\]$/g, '');
  const isLocalHost = hostname === 'localhost' || isIP(hostname) !== 0;
  return isLocalHost && (origin === undefined || origin === `http://${host}`);
}

/** Serves `pageResources` and the HTTP API behind the control page. */
export function createControlListener(
  relay: MockRelay,
  pageResources: Map<string, HttpResource>,
): RequestListener {
  function readDisplayFile(parameters: URLSearchParams): HttpResource | undefined {
    const display = relay.getDisplay(parameters.get('deviceId') ?? '');
    const file = display.getFile(parameters.get('name') ?? '');
    return file && { contentType: CONTENT_TYPES_BY_KIND[file.kind], body: file.bytes };
  }

  function readSnapshot(): HttpResource {
    return { contentType: 'application/json', body: JSON.stringify(createRelaySnapshot(relay)) };
  }

  async function routeRequest(request: IncomingMessage): Promise<HttpResource | undefined> {
    if (!isSameOriginRequest(request)) {
      return createTextResource(
        403,
        'Expected a same-origin request to localhost or an IP address.',
      );
    }
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    switch (`${request.method} ${pathname}`) {
      case 'GET /api/snapshot':
        return readSnapshot();
      case 'GET /api/file':
        return readDisplayFile(searchParams);
      case 'POST /api/actions':
        await runControlAction(relay, parsePayload(controlActionSchema, await json(request)));
        return readSnapshot();
      default:
        return pageResources.get(pathname);
    }
  }

  return async (request, response) => {
    const resource = await routeRequest(request).catch((error: Error) =>
      createTextResource(400, error.message),
    );
    const { status = 200, contentType, body } = resource ?? createTextResource(404, 'Not found.');
    response.writeHead(status, { ...RESPONSE_HEADERS, 'Content-Type': contentType }).end(body);
  };
}
