import { compact } from 'es-toolkit/array/compact';
import { maxBy } from 'es-toolkit/array/maxBy';
import { formatOfPath, HLS, isStreamFormat, MP4 } from '../../../shared/videoFormats';
import type { LinkFacts } from '../links/manifests';
import { isTraffic, type Candidate, type FactsOf, type Link } from './fold';
import { heightInName } from './sameVideo';

/** A candidate with the URL that would be cast, and what is known about that URL. */
export interface Video extends Candidate {
  link: Link;
  facts: LinkFacts;
}

const isInUse = ({ url, clues }: Link) =>
  clues.some((clue) => isTraffic(clue) || (clue.player?.loaded && clue.player.current === url));

/** A file that is named like a video and has not failed is taken on trust. */
export const needsReading = ({ url, format, clues }: Link) =>
  isStreamFormat(format) ||
  clues.some(({ failed }) => failed) ||
  !(formatOfPath(url) ?? clues.some((clue) => clue.format));

/** The page's word counts over a look-up, which is made without its cookies. */
const isNoVideo = (link: Link) =>
  link.facts?.isNoVideo &&
  needsReading(link) &&
  !link.clues.some(({ via }) => via === 'direct') &&
  (!!link.facts.format || !isInUse(link));

function heightOf({ url, facts, clues }: Link) {
  const shown = clues.find(({ player }) => player?.current === url && player.height)?.player?.height;
  return facts?.height ?? clues.find(({ height }) => height)?.height ?? heightInName(url) ?? shown;
}

/** Narrows the list by each preference in turn, as long as something is left. */
const prefer = <Item>(items: Item[], ...preferences: ((item: Item) => unknown)[]) =>
  preferences.reduce((left, wanted) => (left.some(wanted) ? left.filter(wanted) : left), items);

/** A format that TVs play, which the page is known to play too, in its best quality. */
function bestLink(links: Link[]): Link | undefined {
  const sound = prefer(
    links.filter((link) => !isNoVideo(link)),
    ({ clues }) => clues.some(({ via }) => via === 'direct'),
    ({ isChild }) => !isChild,
    ({ facts }) => !facts?.isProtected,
    ({ clues }) => !clues.some(({ failed }) => failed),
    ({ format }) => format === MP4 || format === HLS,
  );
  const [favourite] = prefer(sound, isInUse, ({ format }) => format === MP4);
  const alike = prefer(
    sound,
    ({ format }) => format === favourite?.format,
    ({ facts }) => facts?.variants,
  );
  const tallest = maxBy(alike, (link) => heightOf(link) ?? 0);
  const isTallest = (link: Link) => tallest && heightOf(link) === heightOf(tallest);
  return prefer(alike, isTallest, isInUse, ({ clues }) => clues.some(({ player }) => player))[0];
}

export function withDetails(candidate: Candidate, factsOf: FactsOf): Video[] {
  const link = bestLink(candidate.links);
  if (!link) return [];
  const variant = compact((link.facts?.variants ?? []).map(factsOf)).find(({ format }) => format);
  const isProtected = link.facts?.isProtected || variant?.isProtected;
  return [{ ...candidate, link, facts: { ...variant, ...link.facts, isProtected, height: heightOf(link) } }];
}
