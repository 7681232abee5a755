import { once, setMaxListeners } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { mapValues } from 'es-toolkit';
import express, { type RequestHandler } from 'express';
import { WebSocketServer, type WebSocket } from 'ws';
import { createStore } from 'zustand/vanilla';
import type { Repository } from '../../src/ports/repository';
import { link } from '../rpc/link';
import type { HostContext, HostPart } from './part';
import { createParts, type HostControls } from './parts';
import { newPhone, type PhoneState } from './phoneState';
import { stageRoutes } from './stageRoutes';

export interface HostOptions extends Omit<HostContext, 'url' | 'phone'> {
  port?: number;
  phone?: Partial<PhoneState>;
  /** Where the app is served: Metro's address, or a path that `appRoutes` answers. */
  appUrl: string;
  appRoutes?: RequestHandler;
}

/** What a running app offers in return. */
export interface AppOffer {
  storage: Repository;
}

function lifetimeOf(socket: WebSocket) {
  const lifetime = new AbortController();
  setMaxListeners(Infinity, lifetime.signal);
  socket.on('error', () => socket.terminate()).on('close', () => lifetime.abort());
  return lifetime;
}

/** Does on loopback what a browser cannot do for the app, and serves the stage. */
export async function startHost({ port = 0, appRoutes, ...options }: HostOptions) {
  const routes = express();
  const server = createServer(routes).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const ownHosts = ['127.0.0.1', 'localhost'].map((name) => `${name}:${(server.address() as AddressInfo).port}`);
  const url = `http://${ownHosts[0]}`;
  const appUrl = new URL(options.appUrl, url);
  const origins = [appUrl.origin, ...ownHosts.map((host) => `http://${host}`)];

  await mkdir(options.dataFolder, { recursive: true });
  const phone = createStore(() => ({ ...newPhone, ...options.phone }));
  const parts: Record<string, HostPart> = createParts({ ...options, url, phone });

  // Another name for this address is a web page rebinding its own.
  routes.use(({ headers }, response, next) =>
    ownHosts.includes(headers.host ?? '') ? next() : response.sendStatus(403),
  );
  routes.use([stageRoutes(), appRoutes ?? [], Object.values(parts).flatMap((part) => part.routes ?? [])].flat());

  let running: { offer: Promise<AppOffer>; kill(): void } | undefined;

  function admitApp(socket: WebSocket) {
    running?.kill();
    const lifetime = lifetimeOf(socket);
    const side = mapValues(parts, (part) => part.forApp?.(lifetime.signal));
    running = {
      offer: link<AppOffer>(socket, side),
      kill() {
        socket.close(1000, 'Sofabeam is now open in another window.');
        lifetime.abort();
      },
    };
  }

  function admitStage(socket: WebSocket) {
    const { signal } = lifetimeOf(socket);
    void link(socket, { ...mapValues(parts, (part) => part.forStage?.(signal)), appUrl: appUrl.href });
  }

  const sockets = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, connection, head) => {
    const admit = request.url === '/link/app' ? admitApp : admitStage;
    connection.on('error', () => connection.destroy());
    if (origins.includes(request.headers.origin ?? '')) sockets.handleUpgrade(request, connection, head, admit);
    else connection.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
  });

  return {
    url,
    stageUrl: `http://${appUrl.hostname}:${new URL(url).port}/`,
    appUrl: appUrl.href,
    dataFolder: options.dataFolder,
    controls: mapValues(parts, (part) => part.controls) as HostControls,
    /** Where the running app keeps its records. */
    repository: async () => options.repository ?? (await running?.offer)?.storage,
    async close() {
      running?.kill();
      sockets.clients.forEach((socket) => socket.terminate());
      server.close().closeAllConnections();
      await Promise.all(Object.values(parts).map(async (part) => part.close?.()));
    },
  };
}
