import fs from 'node:fs';
import path from 'node:path';
import type { Delivery } from './films';
import { mediaFolder } from './playlists';

export interface Links {
  sign(clip: string): string;
  embedOrigin(): string;
}

const video = (clip: string, src?: string) =>
  `<video controls playsinline preload="metadata" poster="/posters/${clip}.jpg"${src ? ` src="${src}"` : ''}></video>`;

const scriptPlayer = (clip: string) => `${video(clip)}
  <script src="/static/hls.js"></script>
  <script>
    const hls = new Hls();
    hls.loadSource('/streams/${clip}/master.m3u8');
    hls.attachMedia(document.querySelector('video'));
  </script>`;

const tapPlayer = (clip: string) => `
  <button class="cover" aria-label="Play"><img src="/posters/${clip}.jpg" alt=""><span class="play"></span></button>
  <template>${video(clip)}</template>
  <script>
    const cover = document.querySelector('.cover');
    cover.onclick = async () => {
      const ticket = await (await fetch('/tickets/${clip}', { method: 'POST' })).json();
      cover.replaceWith(document.querySelector('template').content);
      Object.assign(document.querySelector('video'), { src: ticket.src, autoplay: true });
    };
  </script>`;

const blobPlayer = (clip: string) => `${video(clip)}
  <script>
    const packed = atob('${fs.readFileSync(path.join(mediaFolder, `${clip}.mp4`), 'base64')}');
    const bytes = Uint8Array.from(packed, (character) => character.charCodeAt(0));
    document.querySelector('video').src = URL.createObjectURL(new Blob([bytes], { type: 'video/mp4' }));
  </script>`;

export const players: Record<Delivery, (clip: string, links: Links) => string> = {
  file: (clip) => video(clip, `/media/${clip}.mp4`),
  membersOnly: (clip) => video(clip, `/members/${clip}.mp4`),
  signed: (clip, links) => video(clip, links.sign(clip)),
  signedOnTap: tapPlayer,
  hls: scriptPlayer,
  live: scriptPlayer,
  blob: blobPlayer,
  embed: (clip, links) => `<iframe src="${links.embedOrigin()}/embed/${clip}" title="Player" allowfullscreen></iframe>`,
};
