import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { HLS, MP4 } from '../../../shared/videoFormats';
import type { Findings, FoundVideo } from '../findings';
import { mayRequest } from '../links/urls';
import type { DescribedPlayer, Evidence } from '../reading/clue';
import { needsReading, withDetails, type Video } from './details';
import { fold, isTraffic, type FactsOf } from './fold';
import { durationOf, isLive, presentPlayers, rank, type RankedVideo } from './rank';
import { explainScriptedPlayers } from './scriptedPlayers';
import { titlesOf } from './titles';

const MAX_ROWS = 100;
/** Only the first rows are looked up, so that a long list leaves requests for their variants. */
const READ_AHEAD = 12;
const LONGEST_VIDEO_SEC = 7 * 24 * 3600;
const TALLEST_PICTURE = 8640;

const upTo = (limit: number, value = 0) => (value > 0 && value <= limit ? value : null);
const isLocked = ({ facts, players }: Video) => !!facts.isProtected || players.some(({ encrypted }) => encrypted);
const isForViewing = ({ role, width, former }: DescribedPlayer) =>
  !former && width > 0 && role !== 'preview' && role !== 'advert';

function rowOf(video: RankedVideo, title: string, pageUrl: string, pagePoster: string | undefined): FoundVideo {
  const { link, links, facts, clues, players } = video;
  // A video element plays it and nothing says what it is, and such files are nearly always MP4.
  const mimeType = link.format ?? MP4;
  const posters = compact([...[...players, ...clues].map(({ poster }) => poster), pagePoster]);
  const addresses = [...links.flatMap((one) => [one.url, one.facts?.finalUrl]), ...clues.map((clue) => clue.finalUrl)];
  return {
    title,
    pageUrl,
    mediaUrl: link.url,
    mediaType: ({ [MP4]: 'mp4', [HLS]: 'hls' } as const)[mimeType] ?? 'other',
    mimeType,
    posterUrl: posters.find((poster) => mayRequest(poster, pageUrl)) ?? null,
    durationSec: isLive(video) ? null : upTo(LONGEST_VIDEO_SEC, durationOf(video)),
    isLive: isLive(video),
    segmentFormat: facts.segmentFormat ?? null,
    height: upTo(TALLEST_PICTURE, facts.height ?? players.find(({ height }) => height)?.height),
    isSecondary: video.isSecondary,
    alsoAt: uniq(compact(addresses)).filter((url) => url !== link.url),
  };
}

/** The URLs that must be read to know a video's format, its duration, or that it is there at all. */
function unreadUrls({ link, links, facts }: Video): string[] {
  const unread = links.filter((one) => !one.facts && !one.isChild && needsReading(one));
  const variant = facts.isLive === undefined ? link.facts?.variants?.[0] : undefined;
  return compact([...unread.map(({ url }) => url), variant]);
}

const isUntimed = (video: RankedVideo) => !video.isSecondary && !video.link.facts && !durationOf(video);

/** From all that a page has shown to the rows of the list. */
export function listVideos(
  evidence: Evidence,
  factsOf: FactsOf,
  pageUrl: string,
): Omit<Findings, 'settling'> & { unread: string[]; untimed: string[] } {
  const candidates = fold(evidence.clues, factsOf).flatMap((candidate) => withDetails(candidate, factsOf));
  const { videos, unexplained } = explainScriptedPlayers(candidates, evidence.players);
  const ranked = rank(videos, evidence).slice(0, MAX_ROWS);
  const [locked, listed] = partition(ranked, isLocked);
  const titles = titlesOf(ranked, evidence, pageUrl);

  const isWanted = (video: Video) =>
    listed.length === 0 || presentPlayers(video).length > 0 || video.clues.some(isTraffic);
  const hasDrm = locked.some(isWanted) || unexplained.some(({ encrypted }) => encrypted);
  const hasBlob = unexplained.some((player) => player.loaded && isForViewing(player));
  const mainPoster = listed[0]?.clues.map(({ setting }) => setting.poster).find(Boolean) ?? evidence.top.poster;
  return {
    videos: listed.map((video, index) =>
      rowOf(video, titles[ranked.indexOf(video)] ?? '', pageUrl, index ? undefined : mainPoster),
    ),
    uncastable: (hasDrm && 'drm') || (hasBlob && 'blob') || null,
    hasPlayer: evidence.hasPlayButton || evidence.players.some(isForViewing),
    unread: ranked.slice(0, READ_AHEAD).flatMap(unreadUrls),
    untimed: listed
      .slice(0, READ_AHEAD)
      .filter(isUntimed)
      .map(({ link }) => link.url),
  };
}
