import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';

const SLOW_SITE_MS = 300;
const picture = '-f lavfi -i testsrc=size=160x90:rate=10';
const sound = '-f lavfi -i sine=sample_rate=22050';
const video = `${picture} ${sound} -c:v libx264 -preset ultrafast -g 20 -pix_fmt yuv420p -b:a 24k -movflags +faststart`;
const recipes = {
  'film.mp4': `${video} -t 600`,
  'clip.mp4': `${video} -t 4`,
  'song.m4a': `${sound} -t 60`,
  'memo.m4a': `${sound} -t 1.2`,
  'photo.jpg': `${picture} -frames:v 1`,
};

const mediaFile = (name) => path.resolve('.cache/interop', name);

export async function makeMedia() {
  await mkdir(mediaFile(''), { recursive: true });
  for (const [name, recipe] of Object.entries(recipes)) {
    if (existsSync(mediaFile(name))) continue;
    const draft = mediaFile(`${process.pid}-${name}`);
    await promisify(execFile)('ffmpeg', ['-v', 'error', ...recipe.split(' '), draft]);
    await rename(draft, mediaFile(name));
  }
}

/** Serves each file at `/`, late under `/slow/`, and with no byte ranges under `/whole/`. */
export async function startSite(address) {
  const requests = [];
  const files = express.static(mediaFile(''));
  const server = express()
    .use((request, _, next) => next(void requests.push(`${request.method} ${request.url}`)))
    .use('/slow', (_request, _response, next) => setTimeout(next, SLOW_SITE_MS), files)
    .use('/whole', express.static(mediaFile(''), { acceptRanges: false }))
    .use(files)
    .listen(0, address);
  await once(server, 'listening');
  return { requests, mediaFile, url: (name) => `http://${address}:${server.address().port}/${name}` };
}
