import { attempt } from 'es-toolkit/util/attempt';

/** Kodi cuts a URL at 1,024 characters. */
const SHORTEST_CUT_LINK = 1000;

const unescaped = (url: string) =>
  url
    .trim()
    .replace(/&(amp;)+/g, '&')
    .replace(/%(25)+(?=[0-9a-f]{2})/gi, '%')
    .replace(/(%[0-9a-f]{2})+/gi, (escapes) => attempt(() => decodeURIComponent(escapes))[1] ?? escapes);

/** Whether the URL that a TV reports is the one it was sent. TVs escape it again, decode it or cut it short. */
export function isSameLink(reported: string, sent: string): boolean {
  if (reported === sent || unescaped(reported) === unescaped(sent)) return true;
  return reported.length >= SHORTEST_CUT_LINK && sent.startsWith(reported);
}
