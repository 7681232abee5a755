import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { mapValues } from 'es-toolkit';
import { HEAD_TIMEOUT_MS, MAX_HEAD_BYTES, type Exchange, type ListenHttp } from '../../src/lan/http/exchange';

function toExchange(request: IncomingMessage, response: ServerResponse): Exchange {
  return {
    method: request.method ?? '',
    target: request.url ?? '',
    headers: mapValues(request.headersDistinct, (values) => values?.at(-1)),
    // A route that stops reading still has an answer to give.
    body: request.iterator({ destroyOnReturn: false }) as Exchange['body'],
    async respond(status, headers, chunks = []) {
      response.writeHead(status, { ...headers, Connection: 'close' });
      await pipeline(request.method === 'HEAD' ? [] : chunks, response);
    },
    hangUp: () => void response.destroy(),
  };
}

/** Stands in for the phone's listener: the same routes on a plain Node server. */
export function createNodeHttpListener(headTimeoutMs = HEAD_TIMEOUT_MS): ListenHttp {
  const limits = {
    maxHeaderSize: MAX_HEAD_BYTES,
    headersTimeout: headTimeoutMs,
    connectionsCheckingInterval: Math.ceil(headTimeoutMs / 4),
    requestTimeout: 0,
  };

  return async ({ address, port }, route) => {
    const server = createServer(limits, (request, response) => {
      route(toExchange(request, response)).catch(() => response.destroy());
    });
    await once(server.listen(port, address), 'listening');
    return {
      port: (server.address() as AddressInfo).port,
      close: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
    };
  };
}
