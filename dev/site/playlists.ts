import fs from 'node:fs';
import path from 'node:path';
import { memoize, range } from 'es-toolkit';
import { Parser } from 'm3u8-parser';

export const mediaFolder = path.join(__dirname, 'media');

const liveWindow = 5;

/** A stream is kept as one file, with a playlist of byte ranges that says where each segment lies. */
export const segmentsOf = memoize((clip: string) => {
  const parser = new Parser();
  parser.push(fs.readFileSync(path.join(mediaFolder, `${clip}.m3u8`), 'utf8'));
  parser.end();
  return parser.manifest.segments;
});

const playlist = (...lines: string[]) => ['#EXTM3U', '#EXT-X-VERSION:3', ...lines, ''].join('\n');
const segmentSecOf = (clip: string) => Math.round(segmentsOf(clip)[0]?.duration ?? 0);

export const masterPlaylist = playlist(
  '#EXT-X-STREAM-INF:BANDWIDTH=40000,RESOLUTION=640x360,CODECS="avc1.640016,mp4a.40.2"',
  '360p.m3u8',
);

export const wholePlaylist = (clip: string) =>
  playlist(
    `#EXT-X-TARGETDURATION:${segmentSecOf(clip)}`,
    '#EXT-X-PLAYLIST-TYPE:VOD',
    ...segmentsOf(clip).map(({ duration }, index) => `#EXTINF:${duration.toFixed(3)},\nsegment-${index}.ts`),
    '#EXT-X-ENDLIST',
  );

/** A window that slides over the clip, played in a loop. */
export function livePlaylist(clip: string, onAirSec: number) {
  const { length } = segmentsOf(clip);
  const segmentSec = segmentSecOf(clip);
  const first = Math.floor(onAirSec / segmentSec);
  return playlist(
    `#EXT-X-TARGETDURATION:${segmentSec}`,
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(first / length)}`,
    ...range(first, first + liveWindow).flatMap((index) => [
      ...(index > first && index % length === 0 ? ['#EXT-X-DISCONTINUITY'] : []),
      `#EXTINF:${segmentSec.toFixed(3)},\nsegment-${index}.ts`,
    ]),
  );
}
