import type { LoadDetails } from '../../ports/castDriver';
import { escapeXml } from './xml';

export interface Item extends LoadDetails {
  url: string;
  mime: string;
}

/** DLNA's own limit. */
const MAX_TITLE_CHARACTERS = 256;
const STREAMING_FLAGS = '01700000'.padEnd(32, '0');
const INTERACTIVE_FLAGS = '00F00000'.padEnd(32, '0');
const LOOK_ALIKES: Record<string, string> = { '&': '＆', '<': '‹', '>': '›', '"': '”', "'": '’' };

export const isPhoto = ({ mime }: Pick<Item, 'mime'>) => mime.startsWith('image/');

function classOf(item: Item): string {
  if (isPhoto(item)) return 'object.item.imageItem.photo';
  return item.mime.startsWith('audio/') ? 'object.item.audioItem.musicTrack' : 'object.item.videoItem';
}

/** Some TVs turn seeking off unless `OP` offers byte ranges. */
function protocolInfoOf(item: Item): string {
  const flags = isPhoto(item) ? INTERACTIVE_FLAGS : STREAMING_FLAGS;
  return `http-get:*:${item.mime}:DLNA.ORG_OP=${item.isLive ? '00' : '01'};DLNA.ORG_CI=0;DLNA.ORG_FLAGS=${flags}`;
}

/** The DIDL-Lite document that goes with a URL. Many TVs refuse a load without one. */
export function toMetadata(item: Item): string {
  const title = [...item.title].slice(0, MAX_TITLE_CHARACTERS).join('');
  return (
    '<DIDL-Lite xmlns="urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/" xmlns:dc="http://purl.org/dc/elements/1.1/"' +
    ' xmlns:upnp="urn:schemas-upnp-org:metadata-1-0/upnp/"><item id="1" parentID="0" restricted="1">' +
    `<dc:title>${escapeXml(title)}</dc:title><upnp:class>${classOf(item)}</upnp:class>` +
    (item.posterUrl?.match(/^https?:/i) ? `<upnp:albumArtURI>${escapeXml(item.posterUrl)}</upnp:albumArtURI>` : '') +
    `<res protocolInfo="${escapeXml(protocolInfoOf(item))}">${escapeXml(item.url)}</res></item></DIDL-Lite>`
  );
}

/** For older sets that refuse entities inside metadata. The title gets look-alikes, so it still cannot be markup. */
export function toLightMetadata(item: Item): string {
  const title = item.title.replace(/[&<>"']/g, (character) => LOOK_ALIKES[character] ?? '');
  return toMetadata({ ...item, title, posterUrl: null }).replaceAll('&amp;', '&');
}
