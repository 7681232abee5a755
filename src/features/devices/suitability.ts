import type { FoundDevice } from '../../ports/castDriver';
import type { SavedDevices } from './savedDevices';
import type { Tv } from './tvs';

/** Why a TV is unlikely to play something. It can still be tried. */
export type Doubt = 'speaker' | 'stream' | 'format' | 'https';

interface Media {
  mimeType: string;
  /** Absent for a file on the phone. */
  mediaUrl?: string;
}

const STREAM = /mpegurl|dash\+xml/i;
const PLAYS_ON_CAST = /^(audio|image)\/|^video\/(mp4|webm|quicktime|x-m4v|mp2t)|mpegurl|dash\+xml/i;
const PLAYS_ON_ANY_RENDERER = /^(audio|image)\/|^video\/(mp4|quicktime|x-m4v)/i;

export const isStream = (mimeType: string): boolean => STREAM.test(mimeType);
export const isSecureLink = (url = ''): boolean => /^https:/i.test(url);

export function doubtAbout(device: FoundDevice, { mimeType, mediaUrl }: Media, saved: SavedDevices): Doubt | null {
  if (device.audioOnly && !mimeType.startsWith('audio/')) return 'speaker';
  if (device.protocol === 'cast') return PLAYS_ON_CAST.test(mimeType) ? null : 'format';

  const family = STREAM.exec(mimeType)?.[0] ?? mimeType;
  const claimed = device.formats.some(
    (format) => format === '*' || format.toLowerCase().includes(family.toLowerCase()),
  );
  if (!claimed && isStream(mimeType)) return 'stream';
  if (!claimed && device.formats.length > 0 && !PLAYS_ON_ANY_RENDERER.test(mimeType)) return 'format';
  return isSecureLink(mediaUrl) && saved.get(device.id)?.failsHttps ? 'https' : null;
}

/** Google Cast is surer with streams and https; a TV's own DLNA player knows more file formats. */
export function likeliestDevice(tv: Tv, media: Media, saved: SavedDevices): FoundDevice {
  const preferred = isStream(media.mimeType) || isSecureLink(media.mediaUrl) ? 'cast' : 'dlna';
  const likely = tv.devices.filter((device) => !doubtAbout(device, media, saved));
  return likely.find(({ protocol }) => protocol === preferred) ?? likely[0] ?? tv.devices[0];
}
