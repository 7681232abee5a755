import type { Pair, Surroundings, Tag } from '../../../injected/detector/messages';
import { formatOfPath, formatOfType } from '../../../shared/videoFormats';
import { secondsOfIsoDuration } from '../isoDuration';
import { webUrl } from '../links/urls';
import type { Description, Mention, Role } from './clue';
import { readText } from './mentions';
import { heightOfLabel, roleOfName, telling } from './words';

const LONGEST_CAPTION = 80;
const SOCIAL_VIDEO = /^(og:video(:url|:secure_url)?|twitter:player:stream)$/;
const NOT_AN_ADDRESS = /^(alt|download|placeholder|class|id|style|poster|type|srcdoc|aria-.*)$|name$|title$/;

export const valueOf = (pairs: Pair[], ...names: string[]) =>
  names.map((wanted) => pairs.find(([name]) => name.toLowerCase() === wanted)?.[1]).find(Boolean);

function roleOfMarkers(markers: string): Role | undefined {
  // While an advert plays, players mark the wrapper that holds the main video too.
  const names = markers.split(' ').filter((name) => !/playing|showing|loading|created/.test(name));
  if (names.some((name) => roleOfName(name) === 'advert')) return 'advert';
  return /<(aside|nav|footer)>/.test(markers) ? 'extra' : undefined;
}

export const describe = ({ labels, heading, caption = '', markers }: Surroundings): Description => ({
  title: labels.map(telling).find(Boolean),
  heading: telling(heading),
  caption: caption.length <= LONGEST_CAPTION ? telling(caption) : undefined,
  role: roleOfMarkers(markers),
});

/** Open Graph and Twitter's tags, which offer one video in one or more forms. */
export function socialMentions(meta: Pair[], base: string | undefined): Mention[] {
  const seconds = Number(valueOf(meta, 'og:video:duration', 'video:duration'));
  return meta.flatMap(([name, content], index) => {
    const url = SOCIAL_VIDEO.test(name) ? webUrl(content, base) : undefined;
    const type = valueOf(meta.slice(index), 'og:video:type', 'twitter:player:stream:content_type');
    const format = url && (formatOfPath(url) ?? formatOfType(type));
    return url && format ? [{ url, format, group: meta, durationSec: seconds || undefined }] : [];
  });
}

/** The videos in an element's attributes, whether as an address, a player's settings or a handler's code. */
export function attributeMentions(attributes: Pair[], base: string | undefined): Mention[] {
  return attributes.flatMap(([name, value]): Mention[] => {
    if (NOT_AN_ADDRESS.test(name)) return [];
    if (/^(on|x-)/.test(name) || /^\s*([{[]|javascript:)/.test(value)) return readText([value], base).mentions;
    const isAddress = /href|src|url|^data$/.test(name) || value.includes('/');
    const type = name === 'href' ? valueOf(attributes, 'type') : undefined;
    const format = formatOfPath(value.trim()) ?? formatOfType(type);
    const url = isAddress && format && webUrl(value, base);
    const role = roleOfName(name);
    return url ? [{ url, format, role, group: role ? undefined : attributes, height: heightOfLabel(name) }] : [];
  });
}

function microdataMentions({ attributes }: Tag, base: string | undefined): Mention[] {
  const url = webUrl(valueOf(attributes, 'contenturl'), base);
  const poster = webUrl(valueOf(attributes, 'thumbnailurl'), base);
  const durationSec = secondsOfIsoDuration(valueOf(attributes, 'duration'));
  return url ? [{ url, title: telling(valueOf(attributes, 'name')), poster, durationSec }] : [];
}

export function tagMentions(tag: Tag, base: string | undefined): Mention[] {
  if (tag.name === 'item') return microdataMentions(tag, base);
  const around = describe(tag);
  return attributeMentions(tag.attributes, base).map((mention) => ({
    ...mention,
    title: mention.title ?? telling(tag.text) ?? around.title,
    heading: around.heading,
    role: mention.role ?? around.role,
    height: mention.height ?? heightOfLabel(/\d+p\b/.exec(tag.text ?? '')?.[0]),
    poster: mention.poster ?? tag.poster,
  }));
}
