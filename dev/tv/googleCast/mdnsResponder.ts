import dgram from 'node:dgram';
import { once } from 'node:events';
import createMdns, { type ResponseOutgoingPacket } from 'multicast-dns';
import type { AnnouncedService } from '../../../src/ports/serviceBrowser';
import type { Endpoint } from '../../../src/ports/sockets';

const SERVICE_NAME = '_googlecast._tcp.local';
const TTL_SEC = 120;
/** Browsers ask every second, so one that has been quiet for longer has gone. */
const LISTENING_MS = 2_500;

export interface MdnsResponder {
  endpoint: Endpoint;
  /** Answers with what `describe` gives at the time, unless that is null. The result says goodbye and ends it. */
  advertise(describe: () => AnnouncedService | null): () => void;
  close(): Promise<void>;
}

function recordsOf({ name, address, port, txt }: AnnouncedService, ttl: number): ResponseOutgoingPacket {
  const instance = `${name}.${SERVICE_NAME}`;
  const target = `${name}.local`;
  return {
    answers: [{ type: 'PTR', name: SERVICE_NAME, ttl, data: instance }],
    additionals: [
      { type: 'TXT', name: instance, ttl, data: Object.entries(txt).map((pair) => pair.join('=')) },
      { type: 'SRV', name: instance, ttl, data: { target, port } },
      { type: 'A', name: target, ttl, data: address },
    ],
  };
}

/** Stands in for the multicast group: real mDNS packets, by unicast on loopback. */
export async function startMdnsResponder(): Promise<MdnsResponder> {
  const socket = dgram.createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  const { address, port } = socket.address();
  const mdns = createMdns({ socket, ip: address, port, bind: false, multicast: false });
  const services = new Set<() => AnnouncedService | null>();
  let askers: (Endpoint & { askedAt: number })[] = [];

  const listeners = () => askers.filter(({ askedAt }) => Date.now() - askedAt < LISTENING_MS);

  function send(service: AnnouncedService | null, ttl: number, audience: Endpoint[]) {
    if (service) audience.forEach((listener) => mdns.respond(recordsOf(service, ttl), listener));
  }

  mdns.on('query', ({ questions }, from) => {
    if (!questions.some(({ name }) => name === SERVICE_NAME)) return;
    askers = [...listeners().filter((asker) => asker.port !== from.port), { ...from, askedAt: Date.now() }];
    services.forEach((describe) => send(describe(), TTL_SEC, [from]));
  });

  return {
    endpoint: { address, port },
    advertise(describe) {
      services.add(describe);
      send(describe(), TTL_SEC, listeners());
      return () => {
        if (services.delete(describe)) send(describe(), 0, listeners());
      };
    },
    close: () => new Promise((resolve) => mdns.destroy(resolve)),
  };
}
