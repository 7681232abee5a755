import { attempt } from 'es-toolkit/util/attempt';
import { toASCII, toUnicode } from 'punycode/punycode.js';

export const LONGEST_ADDRESS = 8192;

export type Destination = { kind: 'page' | 'search'; url: string } | { kind: 'empty' | 'tooLong' };

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const WRAPPED = /^[<"'“‘](.+)[>"'”’]$/;
const PARTS = /^(https?:\/*|\/\/)?([^/?#\s]*@)?(\[[^\]]*\]|[^/?#:\s]+)(:\d+)?([/?#].*)?$/i;
const DOMAIN = /^([a-z\d_-]+\.)+([a-z]{2,}|xn--[a-z\d-]+)\.?$/;
const IP_ADDRESS = /^(\d{1,3}(\.\d{1,3}){3}|\[.+\])$/;
const HOME_NAME = /(^localhost|\.(localhost|local|lan|home|internal|home\.arpa))$/;

export const searchUrl = (words: string) => `https://duckduckgo.com/?${new URLSearchParams({ q: words }).toString()}`;

/** Where the text in the address bar leads. */
export function readAddress(typed: string): Destination {
  if (typed.length > LONGEST_ADDRESS) return { kind: 'tooLong' };
  const text = typed.replace(INVISIBLE, '').trim();
  if (!text) return { kind: 'empty' };

  const url = webUrl(text.replace(/\s*[\r\n]\s*/g, /^\W?https?:/i.test(text) ? '' : ' ').replace(WRAPPED, '$1'));
  return url ? { kind: 'page', url } : { kind: 'search', url: searchUrl(text.replace(/\s+/g, ' ')) };
}

function webUrl(text: string): string | null {
  const [, prefix = '', signIn = '', name, port = '', rest = ''] = PARTS.exec(text) ?? [];
  if (!name) return null;

  // On a phone, URL does not turn a host into ASCII.
  const host = toASCII(name.normalize('NFKC').toLowerCase());
  const isMailAddress = signIn !== '' && !signIn.includes(':');
  const scheme = /^https?/i.exec(prefix)?.[0] ?? (isMailAddress ? null : likelyScheme(host, port));
  const url = `${scheme}://${signIn}${host}${port}${rest}`;
  return scheme && URL.canParse(url) ? new URL(url).href : null;
}

/** Servers at home seldom have a certificate. Null when the text does not look like a host at all. */
function likelyScheme(host: string, port: string): 'http' | 'https' | null {
  const isAtHome = IP_ADDRESS.test(host) || HOME_NAME.test(host) || (port.length > 2 && /^[a-z][a-z\d-]*$/.test(host));
  if (!isAtHome && !DOMAIN.test(host)) return null;
  if (port) return port.endsWith('443') ? 'https' : 'http';
  return isAtHome ? 'http' : 'https';
}

/** The host as a person would say it. One that could pass for another, by Greek or Cyrillic letters, stays encoded. */
export function siteName(url: string): string {
  if (!URL.canParse(url)) return url;
  const { hostname, port } = new URL(url);
  const host = hostname.replace(/^www\.(?=.+\.)/, '');
  const [, readable] = attempt(() => toUnicode(host));
  const canMislead = readable === null || (/[a-z]/.test(readable) && /[\u0250-\u058f]/.test(readable));
  return (canMislead ? host : readable) + (port && `:${port}`);
}

/** Site and path, for a list row. */
export function shortAddress(url: string): string {
  if (!URL.canParse(url)) return url;
  const { pathname, search } = new URL(url);
  const path = pathname.replace(/\/$/, '') + search;
  const [, readable] = attempt(() => decodeURI(path));
  return siteName(url) + (readable ?? path).replace(INVISIBLE, '');
}
