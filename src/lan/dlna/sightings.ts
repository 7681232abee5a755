import type { Endpoint } from '../../ports/sockets';
import type { SearchReply } from './ssdp';

const MAX_PER_SENDER = 8;
const MAX_PER_HOST = 32;
const MAX_IN_ALL = 512;
const ASK_AGAIN_MS = 400;

interface Entry<Found> {
  reply: SearchReply;
  found: Promise<Found | null>;
  /** Both are Infinity while the description is on its way. */
  settledAt: number;
  expiresAt: number;
}

/**
 * Decides which search replies are worth a request. A description is fetched once and kept for its lifetime, and each
 * sender has its own small allowance, so that a flood uses up nobody's but its own.
 */
export function createSightings<Found>(describe: (location: string) => Promise<Found>, longestLifetimeMs: number) {
  const entries = new Map<string, Entry<Found>>();

  function hasRoomFor({ address, port }: Endpoint): boolean {
    const fromHost = [...entries.values()].filter(({ reply }) => reply.from.address === address);
    const fromSender = fromHost.filter(({ reply }) => reply.from.port === port);
    return entries.size < MAX_IN_ALL && fromHost.length < MAX_PER_HOST && fromSender.length < MAX_PER_SENDER;
  }

  function forgetStale({ location, udn }: SearchReply) {
    const now = Date.now();
    for (const [key, { reply, settledAt, expiresAt }] of entries) {
      const changedHands = key === location && udn !== reply.udn && now > settledAt + ASK_AGAIN_MS;
      if (now > expiresAt || changedHands) entries.delete(key);
    }
  }

  function add(reply: SearchReply): Entry<Found> {
    const settle = (found: Found | null, lifetimeMs: number) => {
      entry.settledAt = Date.now();
      entry.expiresAt = entry.settledAt + Math.max(lifetimeMs, ASK_AGAIN_MS);
      return found;
    };
    const found = describe(reply.location).then(
      (described) => settle(described, Math.min((reply.lifetimeSec ?? Infinity) * 1000, longestLifetimeMs)),
      () => settle(null, 0),
    );
    const entry: Entry<Found> = { reply, found, settledAt: Infinity, expiresAt: Infinity };
    entries.set(reply.location, entry);
    return entry;
  }

  return async (reply: SearchReply): Promise<Found | null> => {
    forgetStale(reply);
    return entries.get(reply.location)?.found ?? (hasRoomFor(reply.from) ? add(reply).found : null);
  };
}
