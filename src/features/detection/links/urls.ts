import { parseUrl } from '../../../shared/parseUrl';
import { limits } from '../../../injected/detector/messages';
import { formatOfPath } from '../../../shared/videoFormats';

/** The URL as a browser would request it, if it is http(s) and within the limit. */
export function webUrl(link: string | undefined, base?: string): string | undefined {
  if (!link?.trim() || link.length > limits.url) return undefined;
  const url = parseUrl(link, base)?.href.replace(/#.*/, '') ?? '';
  return /^https?:/.test(url) && url.length <= limits.url ? url : undefined;
}

/** Whether the address is a video itself and not a page. */
export const isDirectMediaLink = (url: string): boolean => !!formatOfPath(webUrl(url) ?? '');

export const hostOf = (url: string) => parseUrl(url)?.hostname.toLowerCase().replace(/\.+$/, '') ?? '';

const reach = { internet: 0, lan: 1, device: 2 };
const LAN_IPV4 =
  /^(10|192\.168|192\.0\.0|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])|198\.1[89]|22[4-9]|2[3-5]\d)\./;
const LAN_NAME = /\.(local|localdomain|lan|home|internal|intranet|corp|private|arpa|box)$/;

/** Whatever is not plainly on the internet counts as nearer. */
function reachOf(host: string): number {
  if (/^((0|[1-9]\d{0,2})(\.|$)){4}$/.test(host)) {
    if (/^(0|127)\./.test(host)) return reach.device;
    return LAN_IPV4.test(host) ? reach.lan : reach.internet;
  }
  if (/^\[[23][\da-f]{3}:/.test(host)) return reach.internet;
  if (/^\[f[cde][\da-f]{2}:/.test(host)) return reach.lan;
  if (!/^([\w-]+\.)*[a-z][a-z\d-]*$/.test(host) || /(^|\.)localhost$/.test(host)) return reach.device;
  return host.includes('.') && !LAN_NAME.test(host) ? reach.internet : reach.lan;
}

/** A page may send the app only where the page itself is: one on the internet, not into the home network. */
export function mayRequest(url: string, pageUrl: string): boolean {
  return !!webUrl(url) && !!webUrl(pageUrl) && reachOf(hostOf(url)) <= reachOf(hostOf(pageUrl));
}
