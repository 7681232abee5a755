import dgram from 'node:dgram';
import { once } from 'node:events';
import type { Emits } from '../../../src/ports/events';
import type { Endpoint } from '../../../src/ports/sockets';
import { createEmitter } from '../../../src/shared/emitter';

type HubEvents = { search: [target: string, from: Endpoint] };

export interface SsdpHub extends Emits<HubEvents> {
  endpoint: Endpoint;
  close(): Promise<void>;
}

/** Real renderers stay silent unless a search has each of these. */
const REQUIRED_LINES = [
  /^M-SEARCH \* HTTP\/1\.1\r$/m,
  /^HOST: .+\r$/im,
  /^MAN: "ssdp:discover"\r$/im,
  /^MX: [1-5]\r$/im,
];

/** Stands in for the multicast group: it takes real searches by unicast on loopback, and passes them to every TV. */
export async function startSsdpHub(at: Endpoint = { address: '127.0.0.1', port: 0 }): Promise<SsdpHub> {
  const { on, emit } = createEmitter<HubEvents>();
  const socket = dgram.createSocket({ type: 'udp4', reuseAddr: at.port !== 0 }, (data, from) => {
    const text = data.toString();
    const target = /^ST: (.+)\r$/im.exec(text)?.[1];
    if (target && text.endsWith('\r\n\r\n') && REQUIRED_LINES.every((line) => line.test(text))) {
      emit('search', target, from);
    }
  });
  await once(socket.bind(at.port, at.address), 'listening');
  const { address, port } = socket.address();
  return { on, endpoint: { address, port }, close: () => new Promise((resolve) => socket.close(resolve)) };
}
