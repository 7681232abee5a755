import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { formatOfPath, isStreamFormat, numberless, withoutQuery } from '../../../shared/videoFormats';
import type { LinkFacts } from '../links/manifests';
import type { Clue, DescribedPlayer } from '../reading/clue';
import { exactKey, familyKey, isRequestFor } from './sameVideo';

export type FactsOf = (url: string) => LinkFacts | undefined;

/** One URL, with every place where it was seen. */
export interface Link {
  url: string;
  clues: Clue[];
  format?: string;
  facts?: LinkFacts;
  /** A master playlist on the page names it. */
  isChild: boolean;
}

/** One video, under all of its URLs. */
export interface Candidate {
  links: Link[];
  clues: Clue[];
  players: DescribedPlayer[];
}

export const isTraffic = ({ via }: Clue) => via === 'request' || via === 'message';

function gather<Item, Key>(items: Item[], keysOf: (item: Item) => Key[]): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of uniq(keysOf(item))) {
      if (!groups.get(key)?.push(item)) groups.set(key, [item]);
    }
  }
  return groups;
}

const childrenOf = ({ facts }: Link) => [...(facts?.variants ?? []), ...(facts?.renditions ?? [])];

function linksOf(clues: Clue[], factsOf: FactsOf): Link[] {
  const links = [...gather(clues, ({ url }) => [url])].map(([url, own]): Link => {
    const facts = factsOf(url);
    const received = own.find(({ via }) => via === 'request')?.format;
    const format = facts?.format ?? received ?? formatOfPath(url) ?? own.find((clue) => clue.format)?.format;
    return { url, clues: own, facts, format, isChild: false };
  });
  const playlists = links.flatMap((link) => [link.url, ...childrenOf(link)]);
  const shapes = uniq(playlists.flatMap((url) => factsOf(url)?.partShapes ?? []));
  const isSegment = ({ url, format, clues: own }: Link) => {
    const shape = numberless(url);
    return !isStreamFormat(format) && own.every(isTraffic) && shapes.some((start) => shape.startsWith(start));
  };
  return links.filter((link) => !isSegment(link) && link.clues.some(({ stale }) => !stale));
}

/** Each master, followed by the playlists that it names. */
function masterFamilies(links: Link[]): Link[][] {
  const [masters, others] = partition(links, ({ facts }) => !!facts?.variants);
  const byPath = gather(others, ({ url }) => [withoutQuery(url)]);
  const seenAs = (named: string) =>
    byPath.get(withoutQuery(named))?.filter(({ url }) => isRequestFor(url, named)) ?? [];
  return masters.map((master) => [master, ...childrenOf(master).flatMap(seenAs)]);
}

/** Whether the page itself treats them as different videos. */
function areToldApart(links: Link[]): boolean {
  const clues = links.flatMap((link) => link.clues);
  const isVaried = (values: unknown[]) => uniq(compact(values)).length > 1;
  const titlesBy = (source: Clue['via']) =>
    clues.map(({ via, title }) => via === source && !formatOfPath(title ?? '') && title);
  const durations = compact([
    ...links.map(({ facts }) => facts?.durationSec),
    ...clues.map(({ player }) => player?.durationSec),
  ]);
  return (
    isVaried(clues.map(({ player }) => !player?.former && player)) ||
    (['metadata', 'data', 'link'] as const).some((via) => isVaried(titlesBy(via))) ||
    Math.max(...durations) - Math.min(...durations) > 2
  );
}

/** One candidate for each video: its renditions, variants and redirects together, and its segments left out. */
export function fold(clues: Clue[], factsOf: FactsOf): Candidate[] {
  const links = linksOf(clues, factsOf);
  const leaders = new Map<Link, Link>();
  const leaderOf = (link: Link): Link => {
    const next = leaders.get(link);
    return next ? leaderOf(next) : link;
  };
  const join = (group: Link[]) => {
    const [leader, ...others] = uniq(group.map(leaderOf));
    if (leader) others.forEach((other) => leaders.set(other, leader));
  };

  const addressesOf = ({ url, facts, clues: own }: Link) =>
    compact([url, facts?.finalUrl, ...own.map((clue) => clue.finalUrl)]);
  gather(links, (link) => addressesOf(link).map(exactKey)).forEach(join);
  for (const family of masterFamilies(links)) {
    family.slice(1).forEach((child) => (child.isChild = true));
    join(family);
  }
  // Two players may share a fallback source, and still hold different videos.
  const isShared = ({ url, clues: own }: Link) =>
    uniq(compact(own.map(({ player }) => player?.sources[0]?.url)).filter((first) => first !== url)).length > 1;
  gather(links, (link) => (isShared(link) ? [] : compact(link.clues.map(({ group }) => group)))).forEach(join);
  for (const family of gather(links, ({ url }) => [familyKey(url)]).values()) if (!areToldApart(family)) join(family);

  return [...gather(links, (link) => [leaderOf(link)]).values()].map((group) => {
    const all = group.flatMap((link) => link.clues);
    return { links: group, clues: all, players: uniq(compact(all.map(({ player }) => player))) };
  });
}
