import type { LoadDetails } from '../../ports/castDriver';
import { contentFeaturesOf } from '../contentFeatures';
import { escapeXml } from './xml';

export interface Item extends LoadDetails {
  url: string;
  mime: string;
}

/** DLNA's own limit. */
const MAX_TITLE_CHARACTERS = 256;
const LOOK_ALIKES: Record<string, string> = { '&': '＆', '<': '‹', '>': '›', '"': '”', "'": '’' };

export const isPhoto = ({ mime }: Pick<Item, 'mime'>) => mime.startsWith('image/');

function classOf(item: Item): string {
  if (isPhoto(item)) return 'object.item.imageItem.photo';
  return item.mime.startsWith('audio/') ? 'object.item.audioItem.musicTrack' : 'object.item.videoItem';
}

const protocolInfoOf = (item: Item) => `http-get:*:${item.mime}:${contentFeaturesOf(item)}`;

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
