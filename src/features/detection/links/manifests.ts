import { attempt } from 'es-toolkit/util/attempt';
import { compact } from 'es-toolkit/array/compact';
import { sumBy } from 'es-toolkit/math/sumBy';
import { uniq } from 'es-toolkit/array/uniq';
import { XMLParser } from 'fast-xml-parser';
import { Parser, type Manifest } from 'm3u8-parser';
import { limits } from '../../../injected/detector/messages';
import { DASH, HLS, numberless, withoutQuery } from '../../../shared/videoFormats';
import { secondsOfIsoDuration } from '../isoDuration';
import { webUrl } from './urls';

/** What reading a link has shown. */
export interface LinkFacts {
  format?: string;
  finalUrl?: string;
  /** It is gone, or is a page, sound alone or subtitles. */
  isNoVideo?: boolean;
  isProtected?: boolean;
  isLive?: boolean;
  durationSec?: number;
  height?: number;
  segmentFormat?: 'fmp4' | 'ts';
  /** A master's playlists of video. */
  variants?: string[];
  /** Its other playlists: sound, subtitles and I-frames. */
  renditions?: string[];
  /** How the URLs of its segments begin, with their numbers taken out. */
  partShapes?: string[];
}

const MAX_LINES = 20_000;
const MAX_CHILDREN = 100;
const MAX_SHAPES = 20;
const VIDEO_CODEC = /avc|hvc|hev|dvh|dva|vp0?[89]|av01|mp4v/i;

const tallest = (heights: (number | undefined)[]) => Math.max(0, ...compact(heights)) || undefined;
const resolveAll = (links: (string | undefined)[], base: string) =>
  compact(
    uniq(links)
      .slice(0, MAX_CHILDREN)
      .map((link) => webUrl(link, base)),
  );

/** A key that anyone may download, as with AES-128, is no DRM. The parser drops keys that it cannot use. */
function hasDrmKey(playlist: string) {
  const keys = playlist.match(/^#EXT-X-(SESSION-)?KEY:(?!METHOD=NONE).*/gm) ?? [];
  return keys.length > 0 && keys.every((key) => /KEYFORMAT="(?!identity")|URI="skd:/.test(key));
}

function masterFacts({ playlists = [], mediaGroups = {}, iFramePlaylists }: Manifest, url: string): LinkFacts {
  const groups = Object.values(mediaGroups).flatMap((byId) => Object.values(byId));
  const others = [...groups.flatMap((group) => Object.values(group)), ...iFramePlaylists];
  const pictured = playlists.filter(
    ({ attributes: { CODECS, RESOLUTION } }) => RESOLUTION ?? VIDEO_CODEC.test(CODECS ?? 'avc'),
  );
  const variants = resolveAll(
    pictured.map(({ uri }) => uri),
    url,
  );
  const renditions = resolveAll(
    [...others, ...playlists].map(({ uri }) => uri),
    url,
  );
  return {
    variants,
    renditions: renditions.filter((rendition) => !variants.includes(rendition)),
    height: tallest(playlists.map(({ attributes }) => attributes.RESOLUTION?.height)),
    isNoVideo: pictured.length === 0,
  };
}

function mediaFacts({ segments, endList, playlistType }: Manifest, url: string, isWhole: boolean): LinkFacts {
  const [first] = segments;
  const firstPath = withoutQuery(first?.uri ?? '');
  const isLive = isWhole && !endList && playlistType !== 'VOD';
  const links = segments.flatMap(({ uri, map }) => (map ? [map.uri, uri] : [uri]));
  const samples = [...new Map(links.map((link) => [numberless(link), link])).values()].slice(0, MAX_SHAPES);
  return {
    isLive,
    durationSec: (isWhole && !isLive && Math.round(sumBy(segments, (one) => one.duration) * 1000) / 1000) || undefined,
    segmentFormat: first && (first.map || /\.(m4s|mp4)$/i.test(firstPath) ? 'fmp4' : 'ts'),
    partShapes: resolveAll(samples, url).map(numberless),
    isNoVideo: /\.(aac|mp3|m4a|[ae]c3|(web)?vtt)$/i.test(firstPath),
  };
}

function readHls(text: string, url: string, isWhole: boolean): LinkFacts {
  const parser = new Parser({ uri: url });
  const lines = text.split('\n', MAX_LINES);
  // Given all at once, the parser copies the rest of the text after each line.
  for (const line of lines) parser.push(`${line.slice(0, limits.url)}\n`);
  parser.end();
  const { manifest } = parser;
  const facts = manifest.playlists?.length
    ? masterFacts(manifest, url)
    : mediaFacts(manifest, url, isWhole && lines.length < MAX_LINES);
  return { ...facts, format: HLS, isProtected: hasDrmKey(text) };
}

interface DashNode {
  $?: Record<string, string>;
  text?: string;
}

const dashParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  attributesGroupName: '$',
  textNodeName: 'text',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  removeNSPrefix: true,
  stopNodes: ['*.SegmentTimeline'],
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

const childrenOf = (node: DashNode, name: string) => (node as Record<string, DashNode[] | undefined>)[name] ?? [];

/** Each element that may name media, with the address that its links are relative to. */
function placesIn(node: DashNode, outerBase: string): { node: DashNode; base: string }[] {
  const base = webUrl(childrenOf(node, 'BaseURL')[0]?.text, outerBase) ?? outerBase;
  const names = [
    'Period',
    'AdaptationSet',
    'Representation',
    'SegmentTemplate',
    'SegmentList',
    'Initialization',
    'SegmentURL',
  ];
  const children = names.flatMap((name) => childrenOf(node, name).slice(0, MAX_SHAPES));
  return [{ node, base }, ...children.flatMap((child) => placesIn(child, base))];
}

function readDash(text: string, url: string): LinkFacts {
  const [mpd = {}] = childrenOf(dashParser.parse(text) as DashNode, 'MPD');
  const places = placesIn(mpd, url);
  const parts = places.flatMap(({ node: { $: attributes = {} }, base }) => {
    const links = compact([attributes.media, attributes.initialization, attributes.sourceURL]);
    const file = base === url || base.endsWith('/') ? undefined : base;
    return [file, ...links.map((link) => webUrl(link.replace(/\$.*/, '') || '.', base))];
  });
  return {
    format: DASH,
    isLive: mpd.$?.type === 'dynamic',
    durationSec: secondsOfIsoDuration(mpd.$?.mediaPresentationDuration),
    height: tallest(places.map(({ node }) => Number(node.$?.height))),
    isProtected: places.some(({ node }) => childrenOf(node, 'ContentProtection').length > 0),
    partShapes: uniq(compact(parts).map(numberless)).slice(0, MAX_SHAPES),
  };
}

/** Reads an HLS playlist or a DASH manifest that came from `url`. One that cannot be parsed tells nothing. */
export function readManifest(text: string, url: string, isWhole = true): LinkFacts {
  const manifest = text.trimStart();
  const [, facts] = attempt(() =>
    manifest.startsWith('<') ? readDash(manifest, url) : readHls(manifest, url, isWhole),
  );
  return { ...facts, finalUrl: url };
}
