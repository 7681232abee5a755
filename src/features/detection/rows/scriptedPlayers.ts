import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { isStreamFormat } from '../../../shared/videoFormats';
import type { DescribedPlayer } from '../reading/clue';
import type { Video } from './details';
import { isTraffic } from './fold';

const SAME_LENGTH_SEC = 2;
/** Players that start within this of each other are told apart by the order of their requests. */
const SAME_MOMENT_MS = 700;

/** How well a video explains a player that shows only a blob, or undefined if it cannot. */
function fitOf(player: DescribedPlayer, video: Video) {
  const clues = video.clues.filter(({ setting }) => setting === player.setting);
  const times = compact(clues.filter(isTraffic).map(({ at }) => at));
  const { durationSec, isProtected } = video.facts;
  const gapSec = durationSec && player.durationSec ? Math.abs(durationSec - player.durationSec) : undefined;
  const isSameLength = gapSec !== undefined && gapSec <= SAME_LENGTH_SEC;
  // Adverts stitched into a stream make the player somewhat longer, but not twice as long.
  const isOtherLength = !isSameLength && (gapSec ?? 0) > Math.min(durationSec ?? 0, player.durationSec ?? 0);
  if (isOtherLength || (times.length === 0 && !isSameLength)) return undefined;
  const doubts = [!isProtected !== !player.encrypted, !isSameLength, !isStreamFormat(video.link.format)];
  const delay = Math.min(Number.MAX_VALUE, ...times.map((at) => Math.abs(at - player.since)));
  return {
    player,
    video,
    doubts: compact(doubts).length,
    delay: Math.max(delay, SAME_MOMENT_MS),
    since: player.since,
    at: times[0],
  };
}

/** Gives each blob player to the video that most likely feeds it, and returns the players that nothing explains. */
export function explainScriptedPlayers(videos: Video[], players: DescribedPlayer[]) {
  const placed = new Set(videos.flatMap((video) => video.players));
  const open = players.filter((player) => player.scripted && !placed.has(player));
  const feeds = videos.filter(
    (video) => video.players.every(({ scripted }) => scripted) || isStreamFormat(video.link.format),
  );
  const fits = compact(open.flatMap((player) => feeds.map((video) => fitOf(player, video))));
  const ranked = sortBy(fits, ['doubts', 'delay', 'since', 'at']);

  const videoOf = new Map<DescribedPlayer, Video>();
  const taken = new Set<Video>();
  for (const { player, video } of ranked) {
    if (videoOf.has(player) || taken.has(video)) continue;
    videoOf.set(player, video);
    taken.add(video);
  }
  // A second player may show the same stream, but a clear stream never explains an encrypted one.
  for (const { player, video } of ranked) {
    if (!videoOf.has(player) && (!player.encrypted || video.facts.isProtected)) videoOf.set(player, video);
  }

  return {
    videos: videos.map((video) => ({
      ...video,
      players: [...video.players, ...open.filter((player) => videoOf.get(player) === video)],
    })),
    unexplained: open.filter((player) => !videoOf.has(player) && !player.former),
  };
}
