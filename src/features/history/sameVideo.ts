import { parseUrl } from '../../shared/parseUrl';
import type { WebVideo } from '../detection/webVideo';
import type { WebHistoryEntry } from './entry';

/** A video as its page lists it now, with any other URLs that lead to it. */
export type ListedVideo = WebVideo & { alsoAt?: readonly string[] };

const SAME_DURATION_SEC = 1;
const TRACKING_PARAMETER = /^(utm_|fbclid$|gclid$)/;
const NAMING_PARAMETER = /^(id|v|vid|video|video_?id|ep|episode|season|part|file)$/i;
const NUMBERED_FOLDER = /^(s\d+)?(s|season|e|ep|episode|part|chapter)?[-_]?\d{1,3}$/i;
const TOKEN = /(?=[a-z]*\d)[a-z\d]{12,}/i;

function pageOf({ pageUrl }: WebVideo): string {
  const url = parseUrl(pageUrl);
  if (!url) return pageUrl;
  const query = [...url.searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name));
  return JSON.stringify([url.host, url.pathname.replace(/\/$/, ''), query, url.hash]);
}

/** The parts of a link that say which video it is. Signing a link again changes none of them. */
function namesIn(url: URL | null): string {
  const folders = url?.pathname.split('/') ?? [];
  const file = folders.pop() ?? '';
  return JSON.stringify([
    TOKEN.test(file) ? '' : file,
    folders.filter((folder) => NUMBERED_FOLDER.test(folder)),
    [...(url?.searchParams ?? [])].filter(([name]) => NAMING_PARAMETER.test(name)),
  ]);
}

/** 0 when the two cannot be one video, 1 when their path or their title matches, 2 when both do. */
function likeness(one: WebVideo, other: WebVideo): number {
  if (one.durationSec === null || other.durationSec === null) return 0;
  if (Math.abs(one.durationSec - other.durationSec) > SAME_DURATION_SEC || pageOf(one) !== pageOf(other)) return 0;
  const [oneUrl, otherUrl] = [parseUrl(one.mediaUrl), parseUrl(other.mediaUrl)];
  if (namesIn(oneUrl) !== namesIn(otherUrl)) return 0;
  return Number(oneUrl?.pathname === otherUrl?.pathname) + Number(one.title === other.title);
}

function soleLikeliest<Video extends WebVideo>(candidates: readonly Video[], video: WebVideo): Video | undefined {
  const scores = candidates.map((candidate) => likeness(candidate, video));
  const best = Math.max(1, ...scores);
  const [first, second] = candidates.filter((_, index) => scores[index] === best);
  return second ? undefined : first;
}

const leadsTo = (video: ListedVideo, url: string) => video.mediaUrl === url || !!video.alsoAt?.includes(url);

/**
 * The entry for a video on a page. Sites sign their links anew each day, so a new URL may be an old entry, but only
 * if each is the other's one best fit: two episodes on a page must never merge.
 */
export function findEntryFor(
  entries: readonly WebHistoryEntry[],
  video: ListedVideo,
  onPage: readonly ListedVideo[],
): WebHistoryEntry | null {
  const sameLink =
    entries.find(({ mediaUrl }) => mediaUrl === video.mediaUrl) ??
    entries.find(({ mediaUrl }) => leadsTo(video, mediaUrl));
  if (sameLink) return sameLink;

  const entry = soleLikeliest(entries, video);
  if (!entry || onPage.some((listed) => leadsTo(listed, entry.mediaUrl))) return null;
  const rivals = onPage.filter(({ mediaUrl }) => mediaUrl !== video.mediaUrl);
  // A rival whose length is not known yet may turn out to fit just as well.
  const possibleRivals = rivals.map((rival) => ({ ...rival, durationSec: rival.durationSec ?? entry.durationSec }));
  return soleLikeliest([video, ...possibleRivals], entry) === video ? entry : null;
}
