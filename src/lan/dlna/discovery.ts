import { delay } from 'es-toolkit/promise/delay';
import { noop } from 'es-toolkit/function/noop';
import { pick } from 'es-toolkit/object/pick';
import { uniq } from 'es-toolkit/array/uniq';
import type { CastDriverEvents, FoundDevice } from '../../ports/castDriver';
import type { Endpoint, Sockets } from '../../ports/sockets';
import { CastError } from '../../shared/castError';
import type { Emitter } from '../../shared/emitter';
import type { Timings } from '../../shared/timings';
import { within } from './within';
import { createDirectory, looksTheSame } from './directory';
import type { Http } from './http';
import { search, type SearchReply } from './ssdp';

/** Some LGs answer a search up to 20 s late. */
const LATE_ANSWER_MS = 20_000;
/** Long enough for the answers to two rounds of a search. */
const ANSWER_MS = 2_000;
/** One host may hold several renderers. */
const NEIGHBOURS_MS = 250;
/** A TV that is still where it was answers sooner than this, and then the network is spared a search. */
const HEAD_START_MS = 250;

interface DiscoveryParts {
  sockets: Sockets;
  http: Http;
  timings: Timings;
  ssdpTarget: Endpoint;
  emit: Emitter<CastDriverEvents>['emit'];
}

function abortAfter(ms: number, controller = new AbortController()): AbortController {
  delay(ms, { signal: controller.signal }).then(() => controller.abort(), noop);
  return controller;
}

export function createDiscovery({ sockets, http, timings, ssdpTarget, emit }: DiscoveryParts) {
  const directory = createDirectory(http, timings, emit);
  const answerMs = Math.min(ANSWER_MS, timings.commandMs / 2);

  function scan(durationMs: number): Promise<void> {
    const onReply = (reply: SearchReply) => void directory.report(reply);
    const { signal } = abortAfter(durationMs);
    return search(sockets, { to: ssdpTarget, onReply, signal, lingerMs: LATE_ANSWER_MS });
  }

  async function findAt(address: string, port: number | null): Promise<FoundDevice[]> {
    const searching = abortAfter(answerMs);
    const found = new Map<string, FoundDevice>();
    const reports: Promise<void>[] = [];

    async function collect(reply: SearchReply) {
      const device = reply.from.address === address ? await directory.report(reply) : null;
      if (!device) return;
      found.set(device.id, device);
      abortAfter(NEIGHBOURS_MS, searching);
    }

    const to = { address, port: port ?? ssdpTarget.port };
    await search(sockets, { to, onReply: (reply) => reports.push(collect(reply)), signal: searching.signal });
    await within(answerMs, () => Promise.all(reports)).catch(noop);
    return [...found.values()];
  }

  function lookFor(id: string, last: FoundDevice | undefined, signal: AbortSignal): Promise<FoundDevice> {
    return new Promise((resolve) => {
      // A set with a new id may be the same one, or its twin. The true owner of the id gets time to speak first.
      const ownerIsSilent = delay(answerMs, { signal });
      ownerIsSilent.catch(noop);

      function consider(device: FoundDevice | null) {
        if (device?.id === id) resolve(device);
        else if (device && last && looksTheSame(device, last))
          ownerIsSilent.then(() => resolve({ ...device, id }), noop);
        return device?.id === id;
      }

      const onReply = (reply: SearchReply) => void directory.report(reply).then(consider);
      // Where multicast is blocked, a TV that only changed its port can still be asked directly.
      const addresses = uniq([ssdpTarget.address, last?.address ?? ssdpTarget.address]);
      const askAround = () =>
        Promise.allSettled(
          addresses.map((address) => search(sockets, { to: { ...ssdpTarget, address }, onReply, signal })),
        );

      const isStillThere = last?.descriptionUrl ? directory.visit(last.descriptionUrl).then(consider) : delay(0);
      Promise.race([isStillThere, delay(HEAD_START_MS, { signal })]).then(
        (found) => (found ? null : askAround()),
        noop,
      );
    });
  }

  async function locate(id: string, remembered?: FoundDevice): Promise<FoundDevice> {
    const last = directory.lastSeen(id) ?? remembered;
    try {
      const device = await within(timings.commandMs, (signal) => lookFor(id, last, signal));
      return device.formats.length === 0 && remembered
        ? { ...device, ...pick(remembered, ['formats', 'audioOnly']) }
        : device;
    } catch {
      throw new CastError('unreachable', 'The TV is not on this network');
    }
  }

  return { scan, findAt, locate };
}
