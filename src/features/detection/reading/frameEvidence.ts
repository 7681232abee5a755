import type { FrameReport, Player } from '../../../injected/detector/messages';
import { formatOfPath, formatOfType, numberless } from '../../../shared/videoFormats';
import type { Clue, DescribedPlayer, Mention, Setting } from './clue';
import { attributeMentions, describe, socialMentions, tagMentions, valueOf } from './markup';
import type { TextReading } from './mentions';
import { webUrl } from '../links/urls';
import { heightOfLabel, plainLine, roleOfName } from './words';

export interface FrameEvidence {
  report: FrameReport;
  setting: Setting;
  players: DescribedPlayer[];
  clues: Clue[];
}

const MAX_CLUES = 300;
const AUDIO_TYPE = /^audio\/(?!.*mpegurl)/i;
const AUDIO_PATH = /^[^?]*\.(mp3|m4a|aac|oga|opus|wav|flac)(\?|$)/i;

function settingOf({ isTop, title, heading, logo, meta, base }: FrameReport, videoNames: string[]): Setting {
  const [videoName, another] = new Set(videoNames);
  return {
    isTop,
    documentTitle: plainLine(title),
    declaredTitle: (another ? undefined : videoName) ?? plainLine(valueOf(meta, 'og:title', 'twitter:title')),
    heading: plainLine(heading),
    siteName: plainLine(valueOf(meta, 'og:site_name', 'application-name') ?? logo),
    poster: webUrl(valueOf(meta, 'og:image', 'twitter:image'), base),
  };
}

function describePlayer(player: Player, setting: Setting): DescribedPlayer {
  const around = describe(player);
  const isMarked = player.markers.split(' ').some((name) => name === '<a>' || roleOfName(name) === 'preview');
  const isDecoration = !player.controls && player.muted && (player.loop || isMarked);
  return { ...player, ...around, setting, role: isDecoration && around.role !== 'advert' ? 'preview' : around.role };
}

function playerClues(player: DescribedPlayer, base: string | undefined): Clue[] {
  const { setting, title, heading, poster, role } = player;
  const sources = player.sources
    .filter(({ url, type = '' }) => !AUDIO_TYPE.test(type) && !AUDIO_PATH.test(url))
    .map(({ url, type, label, failed }) => ({
      url,
      failed,
      format: formatOfPath(url) ?? formatOfType(type),
      height: heightOfLabel(label),
    }));
  const isWaiting = player.sources.length === 0 && !player.scripted;
  const mentions: Mention[] = isWaiting ? attributeMentions(player.attributes, base) : sources;
  return mentions
    .filter((mention) => !mention.role)
    .map((mention) => ({ ...mention, via: 'player', setting, player, group: player, title, heading, poster, role }));
}

function tagClues({ tags, base }: FrameReport, setting: Setting): Clue[] {
  const clues: Clue[] = [];
  for (const tag of tags) {
    const via: Clue['via'] = tag.name === 'item' ? 'metadata' : 'link';
    if (clues.push(...tagMentions(tag, base).map((mention) => ({ ...mention, via, setting }))) >= MAX_CLUES) break;
  }
  return clues;
}

/** Turns what a frame saw into clues, the most telling first. */
export function readFrame(report: FrameReport, readingOf: (id: string) => TextReading | undefined): FrameEvidence {
  const { base, requests } = report;
  const texts = report.texts.map((text) => ({ ...text, mentions: [], ...readingOf(text.id) }));
  const videoNames = texts.flatMap(({ via, stale, videoName }) => (via === 'metadata' && !stale && videoName) || []);
  const setting = settingOf(report, videoNames);
  const players = report.players.map((player) => describePlayer(player, setting));
  const seen = (via: Clue['via'], mentions: Mention[]) => mentions.map((mention) => ({ ...mention, via, setting }));

  const parts = requests.filter(({ format }) => format === 'part').map(({ url }) => url);
  const ruledOut = new Set([...parts, ...requests.filter(({ format }) => format === 'dead').map(({ url }) => url)]);
  const partShapes = new Set(parts.map(numberless));
  const isRuledOut = ({ url, via, title, format }: Clue) =>
    via !== 'player' && (ruledOut.has(url) || (!title && !format && partShapes.has(numberless(url))));

  const clues: Clue[] = [
    ...players.flatMap((player) => playerClues(player, base)),
    ...seen('request', requests),
    ...seen('metadata', socialMentions(report.meta, base)),
    ...tagClues(report, setting),
    ...texts
      .sort((one, other) => Number(!!one.stale) - Number(!!other.stale))
      .flatMap(({ via, mentions, at, stale }) => seen(via, mentions).map((clue) => ({ ...clue, at, stale }))),
  ];
  return { report, setting, players, clues: clues.slice(0, MAX_CLUES).filter((clue) => !isRuledOut(clue)) };
}
