import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type { Endpoint } from '../../../src/ports/sockets';
import { createNodeSockets } from '../../node/sockets';
import { DIAL_PATH, DIAL_SERVICE, RENDERER_PATH } from './description';
import type { DlnaQuirks } from './quirks';
import { startSsdpHub, type SsdpHub } from './ssdpHub';

interface Answerer {
  address: string;
  origin: string;
  quirks: () => DlnaQuirks;
  /** Null while the TV is off the network. */
  announceId: () => string | null;
}

function pathFor(target: string, { mirrorOnly, secondDevice }: DlnaQuirks): string | null {
  if (target === DIAL_SERVICE) return mirrorOnly || secondDevice ? DIAL_PATH : null;
  return !mirrorOnly && /^ssdp:all$|:(MediaRenderer|AVTransport):1$/.test(target) ? RENDERER_PATH : null;
}

/** Answers searches from the TV's own address. The result ends that. */
export async function answerSearches(hub: SsdpHub, { address, origin, quirks, announceId }: Answerer) {
  const socket = await createNodeSockets(address).openUdp();
  let searches = 0;

  function answer(target: string, from: Endpoint) {
    const path = pathFor(target, quirks());
    const id = path && ++searches > quirks().missesSearches ? announceId() : null;
    if (!id) return;
    const lines = [
      'HTTP/1.1 200 OK',
      'CACHE-CONTROL: max-age=1800',
      'EXT:',
      `LOCATION: ${origin}${path}`,
      'SERVER: Linux UPnP/1.0 SofabeamTV/1.0',
      `ST: ${target}`,
      `USN: ${id}${path === DIAL_PATH ? '-dial' : ''}::${target}`,
    ];
    sleep(quirks().searchDelayMs, null, { ref: false })
      .then(() => socket.send(Buffer.from(`${lines.join('\r\n')}\r\n\r\n`), from))
      .catch(noop);
  }

  const stopListening = hub.on('search', (target, from) => quirks().undiscoverable || answer(target, from));
  const direct = address === hub.endpoint.address ? null : await startSsdpHub({ ...hub.endpoint, address });
  direct?.on('search', answer);

  return async () => {
    stopListening();
    socket.close();
    await direct?.close();
  };
}
