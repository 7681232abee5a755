// Remakes what the stand-in camera and microphone record from. Needs ffmpeg: npx tsx dev/capture/makeMedia.ts
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import sharp from 'sharp';
import type { Facing } from '../../src/ports/camera';
import { PAN_SEC, sceneFacing, VIEW_WIDTH } from './scenery';
import { soundAt, TUNE_SEC } from './tune';

const SAMPLE_RATE = 44_100;

function ffmpeg(input: NodeJS.ArrayBufferView, ...options: string[]) {
  execFileSync('ffmpeg', ['-v error -y', ...options].join(' ').split(' '), {
    cwd: path.join(__dirname, 'media'),
    input,
  });
}

async function makePan(facing: Facing) {
  ffmpeg(
    await sharp(Buffer.from(sceneFacing(facing)))
      .png()
      .toBuffer(),
    `-f image2pipe -framerate 15 -i - -t ${PAN_SEC}`,
    `-vf loop=-1:1,crop=${VIEW_WIDTH}:ih:(iw-ow)*(1-cos(2*PI*t/${PAN_SEC}))/2:0`,
    `-c:v libx264 -preset slow -crf 32 -bf 0 -g 30 -pix_fmt yuv420p -bitexact ${facing}.mp4`,
  );
}

function makeTune() {
  const samples = Float32Array.from({ length: TUNE_SEC * SAMPLE_RATE }, (_, index) => {
    const { pitch, loudness } = soundAt(index / SAMPLE_RATE);
    return loudness * Math.sin((2 * Math.PI * pitch * index) / SAMPLE_RATE);
  });
  ffmpeg(samples, `-f f32le -ar ${SAMPLE_RATE} -i - -c:a aac -b:a 24k -bitexact tune.aac`);
}

makeTune();
void Promise.all([makePan('back'), makePan('front')]);
