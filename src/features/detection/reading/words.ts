import { limits } from '../../../injected/detector/messages';
import type { Role } from './clue';

const GENERIC_WORDS =
  /\b(\d+(\.\d+)? ?[kmg]i?b|\d+x\d+|\d{3,4}p\d*|[248]k|[uf]?hd|sd|[hl]q|high|medium|low|auto|default|original|quality|mp4|webm|m3u8|hls|dash|html5?|videos?|media|player|embed(ded)?|play|watch|download|direct|stream|source|version|open|click|here|now|link|file|this|the|as|in)\b/gi;

/** Controls, and the marks that turn the direction of the text around them. */
const UNPRINTABLE = /[\s\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ufffe\uffff]+/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** One line of well-formed text, no longer than a title may be. */
export function plainLine(text: string | undefined): string | undefined {
  const line = text
    ?.slice(0, limits.title * 10)
    .replace(UNPRINTABLE, ' ')
    .trim()
    .slice(0, limits.title);
  return line?.replace(SURROGATES, (units) => (units.length === 2 ? units : '')).trim() || undefined;
}

/** The text, unless it is only an address or such words as "Download MP4 (720p)" and "Video player". */
export function telling(text: string | undefined): string | undefined {
  const line = plainLine(text);
  const hasWords = /[a-z\d\u00c0-\u1fff\u3040-\ud7ff]/i.test(line?.replace(GENERIC_WORDS, '') ?? '');
  return hasWords && !/^https?:/.test(line ?? '') ? line : undefined;
}

/** `hlsUrl` and `hls_url` both give "hls url". */
export const wordsOf = (name: string) =>
  name
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .replace(/[\W_]+/g, ' ')
    .trim()
    .toLowerCase();

/** What a key, a class or an attribute's name says about the video under it. */
export function roleOfName(name: string): Role | undefined {
  const words = wordsOf(name);
  if (/\b(no|non|has|with|without|after|free|enabled)\b/.test(words)) return undefined;
  if (/\b(ads?|advert\w*|(pre|mid|post) ?rolls?|vast|sponsor\w*|outstream|bumper)\b/.test(words)) return 'advert';
  if (/\b(previews?|thumb\w*|teaser|hover|background|blank)\b/.test(words)) return 'preview';
  return /\b(trailers?|related|recommend\w*|suggest\w*|up next|next (video|episode))\b/.test(words)
    ? 'extra'
    : undefined;
}

export const heightOfLabel = (label: string | null | undefined) =>
  Number(/(?:^|\D)(144|240|360|480|540|576|720|1080|1440|2160)(?![\dx])/.exec(label ?? '')?.[1]) || undefined;
