import { compact } from 'es-toolkit/array/compact';
import { orderBy } from 'es-toolkit/array/orderBy';
import { withoutQuery } from '../../../shared/videoFormats';
import type { Clue, DescribedPlayer, Evidence, Role } from '../reading/clue';
import type { Video } from './details';
import { isTraffic } from './fold';

export type RankedVideo = Video & { role?: Role; isSecondary: boolean };

const LONGEST_BREAK_SEC = 60;
const LONGEST_ADVERT_SEC = 180;
const ADVERT_URL = /[/.](ads?|adverts?|adserver|vast|creatives?)[/.]|(pre|mid|post)[_-]?roll/i;
const roleOrder = [undefined, 'extra', 'preview', 'advert'];
const weights: Record<Clue['via'], number> = {
  direct: 1000,
  metadata: 35,
  request: 12,
  message: 10,
  data: 4,
  link: 2,
  player: 0,
};

export const presentPlayers = ({ players }: Video) => players.filter(({ former }) => !former);

export const durationOf = ({ facts, players, clues }: Video) =>
  compact([facts, ...players, ...clues].map(({ durationSec }) => durationSec))[0];

export const isLive = ({ facts, players }: Video) => facts.isLive ?? players.some(({ endless }) => endless);

const isSeen = (video: Video, via: Clue['via']) => video.clues.some((clue) => clue.via === via);

/** A short clip that shares its frame with a far longer video, which it came before, after or in the middle of. */
function isBreakIn(clip: Video, feature: Video): boolean {
  if (clip.players.length === 0) return false;
  const seconds = durationOf(clip) ?? Infinity;
  if (seconds > LONGEST_BREAK_SEC || isSeen(clip, 'metadata')) return false;
  const isFarLonger = isLive(feature) || (durationOf(feature) ?? 0) >= seconds * 3;
  const takesTurns = (one: DescribedPlayer) =>
    feature.players.some((other) => one.setting === other.setting && !other.role && (one.former || other.former));
  return (
    isFarLonger && (clip.players.some(takesTurns) || (isSeen(feature, 'metadata') && feature.players.length === 0))
  );
}

function roleOf(video: Video, all: Video[], { embeds }: Evidence): Role | undefined {
  if (isSeen(video, 'direct')) return undefined;
  const places = [...video.players, ...video.clues];
  const frameRoles = compact(places.map(({ setting }) => embeds.get(setting)?.role));
  const isMarked =
    [...places.map(({ role }) => role), ...frameRoles].includes('advert') ||
    ADVERT_URL.test(withoutQuery(video.link.url));
  const isShort = !isLive(video) && (durationOf(video) ?? 0) <= LONGEST_ADVERT_SEC;
  if ((isMarked && isShort) || all.some((other) => isBreakIn(video, other))) return 'advert';
  if (isSeen(video, 'metadata')) return undefined;
  // How a video is shown says more than what the page's data calls it.
  const witnesses = video.players.length > 0 ? video.players : video.clues.filter((clue) => !isTraffic(clue));
  return witnesses.every(({ role }) => role) ? witnesses[0]?.role : frameRoles[0];
}

function prominenceOf({ width, controls, started, muted }: DescribedPlayer, screenWidth: number) {
  const size = Math.round(4 * Math.min(1, width / (screenWidth || width || 1)));
  return 10 + size * 10 + (controls ? 8 : 0) + (started ? 6 : 0) + (started && !muted ? 40 : 0);
}

function scoreOf(video: Video, screenWidth: number) {
  const shown = Math.max(0, ...presentPlayers(video).map((player) => prominenceOf(player, screenWidth)));
  // For a video in a player, being requested or linked as well adds nothing.
  const said = Math.max(...video.clues.map(({ via }) => weights[via]));
  return said >= weights.metadata ? shown + said : Math.max(shown, said);
}

/** It was in a player that has moved on, and nothing else on the page speaks of it. */
function isLeftBehind(video: Video, all: Video[]) {
  if (video.players.length === 0 || presentPlayers(video).length > 0) return false;
  const isInterrupted = all.some((clip) => presentPlayers(clip).length > 0 && isBreakIn(clip, video));
  return !isInterrupted && video.clues.every((clue) => clue.player ?? (clue.stale || isTraffic(clue)));
}

/** An advert or a preview that is not even on screen. */
function isClutter(video: Video, role: Role | undefined, hasMain: boolean) {
  if (presentPlayers(video).length > 0 || isSeen(video, 'metadata')) return false;
  return role === 'advert' ? hasMain || !isSeen(video, 'link') : role === 'preview' && hasMain;
}

/** Whether it can be the main video of a page that has no better one. */
const canLead = (video: Video, role: Role) =>
  role === 'extra' || (role === 'preview' && (isLive(video) || (durationOf(video) ?? 0) > LONGEST_BREAK_SEC));

/** The videos worth listing, the main one first and adverts last. */
export function rank(videos: Video[], evidence: Evidence): RankedVideo[] {
  const present = videos
    .filter((video) => !isLeftBehind(video, videos))
    .map((video) => ({ ...video, role: roleOf(video, videos, evidence), score: scoreOf(video, evidence.screenWidth) }));
  const hasMain = present.some(({ role }) => !role);
  const listed = present
    .filter((video) => !isClutter(video, video.role, hasMain))
    .map((video) => ({ ...video, isSecondary: !!video.role && (hasMain || !canLead(video, video.role)) }));
  const placeOf = ({ players }: Video) => evidence.players.findIndex((player) => players.includes(player));
  return orderBy(listed, [({ role }) => roleOrder.indexOf(role), 'score', placeOf], ['asc', 'desc', 'asc']);
}
