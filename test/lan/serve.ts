import { once } from 'node:events';
import express from 'express';

/** Listens on a free loopback port. */
export async function serve(handler) {
  const server = express().use(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: (path) => `http://127.0.0.1:${server.address().port}/${path}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
