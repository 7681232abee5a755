import { setMaxListeners } from 'node:events';
import { noop, once } from 'es-toolkit';
import type { Fetch } from '../../src/ports/fetch';
import type { ServiceBrowser } from '../../src/ports/serviceBrowser';
import type { Sockets, TcpConnection } from '../../src/ports/sockets';
import { createNodeServiceBrowser } from '../node/serviceBrowser';
import { createNodeSockets } from '../node/sockets';
import type { HostContext } from './part';

/** The network as one run of the app has it. All that is open breaks when the Wi-Fi goes or `appSignal` aborts. */
export function createRadio({ phone, address, discovery }: HostContext, appSignal: AbortSignal) {
  const nodeSockets = createNodeSockets(address);
  const nodeBrowser = createNodeServiceBrowser(discovery ? { responder: discovery.mdns } : { multicastFrom: address });
  const isUp = () => !appSignal.aborted && phone.getState().hasWifi;
  const maySearch = () => isUp() && phone.getState().permissions.localNetwork !== 'denied';
  let outage = nextOutage();

  function nextOutage() {
    const controller = new AbortController();
    setMaxListeners(Infinity, controller.signal);
    return controller;
  }

  function cut() {
    outage.abort(new TypeError('Network request failed'));
    outage = nextOutage();
  }

  function requireNetwork(isAllowed = isUp()) {
    if (!isAllowed) throw new TypeError('Network request failed');
  }

  /** Runs `close` at the next outage, or sooner through the function returned. */
  function untilOutage(close: () => void) {
    const { signal } = outage;
    const closeOnce: () => void = once(() => {
      signal.removeEventListener('abort', closeOnce);
      close();
    });
    signal.addEventListener('abort', closeOnce);
    if (!isUp()) closeOnce();
    return closeOnce;
  }

  function hold(connection: TcpConnection) {
    connection.on('close', untilOutage(connection.destroy));
    return connection;
  }

  const sockets: Sockets = {
    async openUdp() {
      requireNetwork();
      const socket = await nodeSockets.openUdp();
      return {
        on: socket.on,
        close: untilOutage(socket.close),
        async send(data, to) {
          requireNetwork(maySearch());
          await socket.send(data, to);
        },
      };
    },
    async connectTls(to, timeoutMs) {
      requireNetwork();
      return hold(await nodeSockets.connectTls(to, timeoutMs));
    },
    async listen(at, onConnection) {
      const listener = await nodeSockets.listen(at, (connection) => onConnection(hold(connection)));
      appSignal.addEventListener('abort', () => void listener.close());
      return listener;
    },
  };

  const serviceBrowser: ServiceBrowser = {
    browse(type, listener) {
      if (maySearch()) return untilOutage(nodeBrowser.browse(type, listener));
      queueMicrotask(listener.onBlocked);
      return noop;
    },
  };

  const fetchOverWifi: Fetch = async (url, init) => {
    requireNetwork();
    const signal = AbortSignal.any([outage.signal, ...(init?.signal ? [init.signal] : [])]);
    return fetch(url, { ...init, signal });
  };

  appSignal.addEventListener('abort', cut);
  appSignal.addEventListener(
    'abort',
    phone.subscribe(({ hasWifi }) => hasWifi || cut()),
  );
  return { sockets, serviceBrowser, fetch: fetchOverWifi };
}
