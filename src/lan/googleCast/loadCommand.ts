import type { LoadDetails } from '../../ports/castDriver';
import type { Command } from './protocol';

export interface LoadRequest extends LoadDetails {
  url: string;
  mime: string;
  startSec: number;
}

const GENERIC_METADATA = 0;
const MUSIC_METADATA = 3;
const PHOTO_METADATA = 4;
/** Every status repeats the title and the poster, and has to fit in a frame too. */
const LONGEST_TITLE = 500;
const LONGEST_POSTER_URL = 4_096;

/** Without these a receiver loads fMP4 for ever. Hints for other segments make it hang on separate audio. */
const fmp4Hints = { hlsSegmentFormat: 'fmp4', hlsVideoSegmentFormat: 'fmp4' };

export const isPhotoType = (mime: string) => mime.startsWith('image/');

function metadataOf({ mime, title, posterUrl }: LoadRequest) {
  const canFetchPoster = posterUrl && posterUrl.length <= LONGEST_POSTER_URL && /^https?:/i.test(posterUrl);
  return {
    metadataType: isPhotoType(mime) ? PHOTO_METADATA : mime.startsWith('audio/') ? MUSIC_METADATA : GENERIC_METADATA,
    title: [...title].slice(0, LONGEST_TITLE).join(''),
    images: canFetchPoster ? [{ url: posterUrl }] : [],
  };
}

export function loadCommand(request: LoadRequest): Command {
  const { url, mime, startSec, isLive, segmentFormat } = request;
  const streamType = isPhotoType(mime) ? 'NONE' : isLive ? 'LIVE' : 'BUFFERED';
  return {
    type: 'LOAD',
    autoplay: true,
    // Any position, even 0, would start a live stream behind its edge.
    ...(streamType === 'BUFFERED' && { currentTime: startSec }),
    media: {
      contentId: url,
      contentType: mime,
      streamType,
      metadata: metadataOf(request),
      ...(segmentFormat === 'fmp4' && fmp4Hints),
    },
  };
}
