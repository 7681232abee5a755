import { videoExtensions } from '../../shared/videoFormats';
import { limits, type Pair } from './messages';

/** Text without one of these names no video, and is not looked at further. */
export const VIDEO_HINT = `\\.(?:${videoExtensions.join('|')})\\b|mpegurl|dash\\+xml|video\\\\*/(?:mp4|webm)`;

export function tidy(text: string | null | undefined): string | undefined {
  const line = (text ?? '').slice(0, 2_000).replace(/\s+/g, ' ').trim();
  return line.slice(0, limits.title) || undefined;
}

export const decoded = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

/** The URL as the browser would request it, if it is http(s). */
export function absolute(link: string | null | undefined, base?: string): string | undefined {
  if (!link?.trim() || link.length > limits.url) return undefined;
  try {
    const url = new URL(link, base).href.replace(/#.*/, '');
    return /^https?:/.test(url) && url.length <= limits.url ? url : undefined;
  } catch {
    return undefined;
  }
}

const dataHint = new RegExp(`${VIDEO_HINT}|VideoObject|<MediaFile|["'](?:hls|dash|mp4)(?:_?url)?["']`, 'i');
const EXCERPTS = 3;
const LEAD = 10_000;

/** A script or a reply if it may name a video: whole, or if that is too long, the passages that matter. */
export function excerptsOf(text: string): string[] {
  if (text.length <= limits.text) return dataHint.test(text) ? [text] : [];
  const excerpts: string[] = [];
  for (let rest = text, at; excerpts.length < EXCERPTS && (at = rest.search(dataHint)) >= 0;) {
    // An object's opening is a place that is surely not inside a string.
    const opening = rest.indexOf('{"', at - LEAD);
    const from = opening >= 0 && opening < at ? opening : Math.max(rest.lastIndexOf('"', at), at - LEAD, 0);
    const to = from + limits.text / EXCERPTS;
    excerpts.push(rest.slice(from, to));
    rest = rest.slice(to);
  }
  return excerpts;
}

const attributeHint = new RegExp(VIDEO_HINT, 'i');

export function videoAttributesOf(element: Element): Pair[] {
  const all = [...element.attributes].filter(({ value }) => value.length <= limits.attribute);
  const isHinted = ({ value }: Attr) => attributeHint.test(value);
  // A link's `type` may be all that marks its `href` as a video.
  const wanted = all.some(isHinted) ? all.filter((attribute) => attribute.name === 'href' || isHinted(attribute)) : [];
  return wanted.map(({ name, value }) => [name, value]);
}
