import dgram from 'node:dgram';
import { clearInterval, setInterval } from 'node:timers';
import type { Answer, TxtData } from 'dns-packet';
import createMdns from 'multicast-dns';
import type { ServiceBrowser, ServiceListener } from '../../src/ports/serviceBrowser';
import type { Endpoint } from '../../src/ports/sockets';

const REPEAT_MS = 1_000;

/** One responder on loopback, or everyone on the network that this computer's address belongs to. */
type Audience = { responder: Endpoint } | { multicastFrom: string };

function openMdns(audience: Audience) {
  if ('multicastFrom' in audience) return createMdns({ interface: audience.multicastFrom, bind: '0.0.0.0' });
  const { address, port } = audience.responder;
  const socket = dgram.createSocket('udp4').bind(0, '127.0.0.1');
  return createMdns({ socket, ip: address, port, bind: false, multicast: false });
}

function readTxt(data: TxtData): Record<string, string> {
  const pairs = [data].flat().map((entry) => entry.toString().split('='));
  return Object.fromEntries(pairs.map(([key = '', ...value]) => [key.toLowerCase(), value.join('=')]));
}

function reportServices(records: Answer[], serviceName: string, sender: string, listener: ServiceListener) {
  const named = (name: string) => records.filter((record) => record.name.toLowerCase() === name.toLowerCase());
  for (const pointer of named(serviceName)) {
    if (pointer.type !== 'PTR') continue;
    const name = pointer.data.slice(0, -serviceName.length - 1);
    const location = named(pointer.data).find((record) => record.type === 'SRV')?.data;
    const txt = named(pointer.data).find((record) => record.type === 'TXT')?.data;
    if (pointer.ttl === 0) listener.onGone(name);
    else if (location && txt) {
      const [address = sender] = named(location.target).flatMap((record) => (record.type === 'A' ? record.data : []));
      listener.onFound({ name, address, port: location.port, txt: readTxt(txt) });
    }
  }
}

export function createNodeServiceBrowser(audience: Audience): ServiceBrowser {
  return {
    browse(type, listener) {
      const serviceName = `_${type}._tcp.local`;
      const mdns = openMdns(audience);
      const ask = () => mdns.query([{ name: serviceName, type: 'PTR' }], (error) => error && listener.onBlocked());
      const timer = setInterval(ask, REPEAT_MS);
      mdns.on('error', () => listener.onBlocked());
      mdns.on('response', ({ answers, additionals }, { address }) =>
        reportServices([...answers, ...additionals], serviceName, address, listener),
      );
      ask();
      return () => {
        clearInterval(timer);
        mdns.destroy();
      };
    },
  };
}
