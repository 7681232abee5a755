import { delay } from 'es-toolkit/promise/delay';
import { noop } from 'es-toolkit/function/noop';
import type { Endpoint, Sockets, UdpSocket } from '../../ports/sockets';
import { CastError, castErrorCode } from '../../shared/castError';
import { urlOnHost } from './description';

export const SSDP_GROUP: Endpoint = { address: '239.255.255.250', port: 1900 };

const MAX_REPLY_BYTES = 4096;
const TARGETS = [
  'urn:schemas-upnp-org:device:MediaRenderer:1',
  'urn:schemas-upnp-org:service:AVTransport:1',
  // Finds the players that take no casts, so that their owners can be told.
  'urn:dial-multiscreen-org:service:dial:1',
];
/** A TV waits a random part of a second before each answer, so a quick burst brings the first one forward. */
const BURST_GAPS_MS = [30, 30, 440];
const REPEAT_MS = 1000;

export interface SearchReply {
  location: string;
  udn: string | null;
  lifetimeSec: number | null;
  from: Endpoint;
}

/** Null for anything but an answer whose description lies on the host that sent it. */
export function parseSearchReply(data: Uint8Array, from: Endpoint): SearchReply | null {
  if (data.length > MAX_REPLY_BYTES) return null;
  const text = new TextDecoder().decode(data);
  if (!/^HTTP\/1\.\d +200/i.test(text)) return null;
  const location = urlOnHost(from.address, /^location *:(.*)/im.exec(text)?.[1] ?? '');
  if (!location) return null;
  const udn = /^usn *: *(\S+)/im.exec(text)?.[1]?.split('::')[0] ?? null;
  const lifetime = /max-age *[=:] *(\d{1,9})/i.exec(text)?.[1];
  return { location, udn, lifetimeSec: lifetime ? Number(lifetime) : null, from };
}

async function sendRound(socket: UdpSocket, to: Endpoint): Promise<void> {
  for (const target of TARGETS) {
    const headers = [`HOST: ${to.address}:${to.port}`, 'MAN: "ssdp:discover"', 'MX: 1', `ST: ${target}`];
    await socket.send(new TextEncoder().encode(['M-SEARCH * HTTP/1.1', ...headers, '', ''].join('\r\n')), to);
  }
}

interface Search {
  to: Endpoint;
  /** Called at most once for each description between two rounds. */
  onReply(reply: SearchReply): void;
  signal: AbortSignal;
  /** How long to go on listening after the search has ended. */
  lingerMs?: number;
}

/** Asks again and again until `signal` aborts, since TVs miss searches. Rejects if the phone may not send. */
export async function search(sockets: Sockets, { to, onReply, signal, lingerMs = 0 }: Search): Promise<void> {
  const heard = new Set<string>();

  function onMessage(data: Uint8Array, from: Endpoint) {
    const reply = parseSearchReply(data, from);
    if (!reply || heard.has(reply.location)) return;
    heard.add(reply.location);
    onReply(reply);
  }

  let socket: UdpSocket | null = null;
  for (let round = 0; !signal.aborted; round++) {
    heard.clear();
    try {
      if (!socket) {
        socket = await sockets.openUdp();
        socket.on('message', onMessage);
      }
      await sendRound(socket, to);
    } catch (error) {
      // On iOS one failed send kills the socket.
      socket?.close();
      socket = null;
      if (round === 0) throw new CastError(castErrorCode(error, 'scanBlocked'), String(error));
    }
    await delay(BURST_GAPS_MS[round] ?? REPEAT_MS, { signal }).catch(noop);
  }
  setTimeout(() => socket?.close(), lingerMs);
}
