import { limits } from '../../../injected/detector/messages';
import { formatOfPath, formatOfType, videoExtensions } from '../../../shared/videoFormats';
import { secondsOfIsoDuration } from '../isoDuration';
import { webUrl } from '../links/urls';
import type { Mention, Role } from './clue';
import { fieldOf, literalsOf, type Literal, type Scope } from './literals';
import { heightOfLabel, roleOfName, telling, wordsOf } from './words';

/** What a script, a reply or a worker's message says about videos. */
export interface TextReading {
  mentions: Mention[];
  /** The name of the one video that its JSON-LD describes. */
  videoName?: string;
}

const MAX_MENTIONS = 100;
const MAX_NESTING = 3;
const MAX_CLIMB = 8;

const NESTED_LINK = new RegExp(`\\.(${videoExtensions.join('|')})\\b|mpegurl`, 'i');
const LINK_KEY = /^((content|video|stream|media|play|playback|manifest) ?)?(url|uri|src|source|file|stream|manifest)$/;
/** Keys that tell one form of a video from another, and not one video from another. */
const FORM_KEY =
  /^((urls?|uri|src|sources?|files?|links?|href|path|video|streams?|media|assets?|content|play|playback|manifest|master|hls|dash|mp4|webm|og[gv]|m3u8|mpd|h26[45]|hevc|av1|[uf]?hd|sd|[hl]q|high|medium|low|mobile|desktop|\d+p|240|360|480|540|720|1080|1440|2160|4k|fallback|backup|downloads?|progressive|quality|qualities|renditions|formats|variants) ?)+$/;
const FORM_LIST = /(sources?|src|renditions|qualit(y|ies)|formats|variants|encodings|levels|progressive|mp4s?)$/i;
const entities: Record<string, string> = { amp: '&', quot: '"', apos: "'", lt: '<', gt: '>' };

const unescapeHtml = (text: string) =>
  text.replace(/&(?:#(\d{2,5}|x[\da-f]{2,4})|(amp|quot|apos|lt|gt));/g, (whole, code?: string, name?: string) =>
    code ? String.fromCharCode(Number(`0${code}`)) : (entities[name ?? ''] ?? whole),
  );

function titleOf(scope: Scope) {
  const name = (fieldOf(scope, /^(video_?)?title$|^headline$/) ?? scope.fields.get('name'))?.slice(0, limits.title);
  return name && !formatOfPath(name) ? telling(unescapeHtml(name)) : undefined;
}

function isOneForm(scope: Scope, parent: Scope) {
  if (scope.isList) return !parent.isList;
  if (titleOf(scope)) return false;
  if (!parent.isList) return FORM_KEY.test(wordsOf(scope.key));
  const label = fieldOf(scope, /^(label|quality|res|resolution)$/);
  return FORM_LIST.test(parent.key) || (!!label && (!telling(label) || !!heightOfLabel(label)));
}

/** The scope that stands for the whole video, above its renditions. */
function videoScopeOf({ scope, key }: Literal): Scope | undefined {
  if (!scope.parent) return undefined;
  const isField = scope.fields.has(key.toLowerCase());
  if (scope.isList ? !FORM_LIST.test(scope.key) : !isField || !FORM_KEY.test(wordsOf(key))) return undefined;
  let video = scope;
  for (let step = 0; step < MAX_CLIMB && video.parent?.parent && isOneForm(video, video.parent); step++) {
    video = video.parent;
  }
  return video;
}

function roleOf({ scope, key }: Literal): Role | undefined {
  let role = roleOfName(key);
  let around: Scope | undefined = scope;
  for (let step = 0; step < MAX_CLIMB && around && !role; step++, around = around.parent) {
    const kind = fieldOf(around, /^(is_?)?ad$/) === 'true' ? 'ad' : fieldOf(around, /^(type|kind|role)$/);
    role = roleOfName(`${around.key} ${kind?.slice(0, 40) ?? ''}`);
  }
  return role;
}

/** For a link whose path does not tell. An empty string says that it is a video, of a format yet unknown. */
function declaredFormat({ scope, key }: Literal): string | undefined {
  const words = wordsOf(key);
  if (!LINK_KEY.test(words)) return formatOfType(words.replace(/ (url|uri|src)$/, ''));
  const format = formatOfType(fieldOf(scope, /^((mime|content)_?)?type$|^mime$|format$/));
  return format ?? (key === 'contentUrl' && scope.fields.get('@type') === 'VideoObject' ? '' : undefined);
}

function mentionOf(literal: Literal, base: string | undefined): Mention | undefined {
  const { key, scope, value } = literal;
  const link = /^https?%3A%2F/i.test(value) ? (new URLSearchParams(`v=${value}`).get('v') ?? '') : value;
  const isRooted = /^(https?:)?\.{0,2}\//i.test(link);
  const hasExtension = !!formatOfPath(link);
  const format = isRooted && !hasExtension ? declaredFormat(literal) : undefined;
  if ((!hasExtension && format === undefined) || /[{}<>"\n]|\$\w+\$|\*\.|%[ds]\./.test(link)) return undefined;
  // A bare "clip.mp4" is as often a file's name as its address.
  if (!isRooted && (/\s/.test(link) || !/(src|file|url|source|hls|mp4)s?$/i.test(key || scope.key))) return undefined;
  if (/^(audio(?!.*mpegurl)|image)/i.test(fieldOf(scope, /^(@|mime_?)?type$/) ?? '')) return undefined;
  const url = webUrl(unescapeHtml(link), base);
  if (!url) return undefined;

  const video = videoScopeOf(literal);
  const about = video ?? scope;
  const poster = fieldOf(about, /^(poster|image|thumb(nail)?|cover)(_?(url|src))?$/);
  return {
    url,
    format: format || undefined,
    group: video,
    height: heightOfLabel(fieldOf(scope, /^(height|label|quality|res|resolution|size)$/) ?? key),
    title: titleOf(about),
    poster: webUrl(poster && poster.length <= limits.url ? unescapeHtml(poster) : undefined, base),
    // A bare number might be seconds or milliseconds, and a wrong duration is worse than none.
    durationSec: secondsOfIsoDuration(about.fields.get('duration')),
    role: roleOf(literal),
  };
}

/** Also where JSON or some markup sits inside a string. */
function mentionsAmong(literals: Literal[], base: string | undefined, nesting = 0): Mention[] {
  const mentions: Mention[] = [];
  for (const literal of literals) {
    const { value } = literal;
    const mention = value.length <= limits.url && /[./]/.test(value) && mentionOf(literal, base);
    if (mention) mentions.push(mention);
    else if (nesting < MAX_NESTING && /["']/.test(value) && NESTED_LINK.test(value)) {
      mentions.push(...mentionsAmong(literalsOf(value), base, nesting + 1));
    }
    if (mentions.length >= MAX_MENTIONS) break;
  }
  return mentions;
}

/** The files of a VAST reply, which is how players are told their adverts. */
function advertsIn(xml: string, base: string | undefined): Mention[] {
  const files = [...xml.matchAll(/<MediaFile\b[^<>]*>\s*(?:<!\[CDATA\[\s*)?([^\s<\]]+)/g)].slice(0, MAX_MENTIONS);
  const group = {};
  return files.flatMap(([, link = '']) => {
    const url = webUrl(unescapeHtml(link), base);
    return url ? [{ url, group, role: 'advert' as const }] : [];
  });
}

/** Reads JSON, JavaScript, VAST or a bare URL, given whole or in excerpts. */
export function readText(excerpts: string[], base: string | undefined): TextReading {
  const start = excerpts[0]?.trim() ?? '';
  if (start.startsWith('<') && start.includes('<MediaFile')) return { mentions: advertsIn(start, base) };
  const literals = (/^https?:\S+$/.test(start) ? [JSON.stringify(start)] : excerpts).flatMap(literalsOf);
  const [video, another] = literals.filter(({ value }) => value === 'VideoObject');
  return { mentions: mentionsAmong(literals, base), videoName: video && !another ? titleOf(video.scope) : undefined };
}
