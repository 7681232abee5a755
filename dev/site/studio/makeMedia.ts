// Remakes the sample site's posters and clips. Needs ffmpeg: npx tsx dev/site/studio/makeMedia.ts
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import sharp from 'sharp';
import { clipsOf, films, trailer, type Delivery } from '../films';
import { drawArtwork } from './artwork';

const mediaFolder = path.join(__dirname, '../media');
const font = '../../../assets/fonts/Figtree_600SemiBold.ttf';
const timeCode = String.raw`%{eif\:t/60\:d\:2}\:%{eif\:mod(t,60)\:d\:2}`;
const words = (text: string) => text.split(' ');

function container(clip: string, delivery: Delivery): string[] {
  if (delivery !== 'hls' && delivery !== 'live') return words(`-g 40 -movflags +faststart ${clip}.mp4`);
  const segmentSec = delivery === 'live' ? 4 : 10;
  return words(
    `-g ${segmentSec * 2} -hls_time ${segmentSec} -hls_playlist_type vod -hls_flags single_file -hls_segment_filename ${clip}.m2t ${clip}.m3u8`,
  );
}

async function makeClip(clip: string, durationSec: number, delivery: Delivery) {
  const artwork = sharp(Buffer.from(drawArtwork(clip)));
  await artwork
    .clone()
    .jpeg({ quality: 86, mozjpeg: true })
    .toFile(path.join(mediaFolder, `${clip}.jpg`));
  const picture = `loop=-1:1,drawtext=fontfile=${font}:text='${timeCode}':fontsize=26:fontcolor=white:x=24:y=22`;
  execFileSync(
    'ffmpeg',
    [
      ...words(`-v error -y -f image2pipe -framerate 2 -i - -f lavfi -i anullsrc=r=16000:cl=mono -t ${durationSec}`),
      ...['-vf', picture],
      ...words('-c:v libx264 -preset slow -crf 33 -bf 0 -pix_fmt yuv420p -c:a aac -b:a 8k -bitexact'),
      ...container(clip, delivery),
    ],
    { cwd: mediaFolder, input: await artwork.resize(640).png().toBuffer() },
  );
}

async function makeMedia() {
  for (const film of films) for (const clip of clipsOf(film)) await makeClip(clip, film.durationSec, film.delivery);
  await makeClip(trailer.clip, trailer.durationSec, 'file');
}

void makeMedia();
