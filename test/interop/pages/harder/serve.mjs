// The same two origins as the other pages, with the further routes that these cases need.
import { createCipheriv } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { start as startPages } from '../serve.mjs';
import { routes } from '../site.mjs';

const KEY = Buffer.alloc(16, 7);
const IV = Buffer.alloc(16, 1);

const VAST = `<?xml version="1.0"?>
<VAST version="3.0"><Ad><InLine><Creatives><Creative><Linear><MediaFiles>
<MediaFile type="video/mp4"><![CDATA[ http://{{OTHER}}/media/review-8001.mp4 ]]></MediaFile>
<MediaFile type="video/mp4"><![CDATA[ http://{{OTHER}}/media/review-8004.mp4 ]]></MediaFile>
</MediaFiles></Linear></Creative></Creatives></InLine></Ad></VAST>`;

const LIVE_MASTER = `#EXTM3U
#EXT-X-STREAM-INF:BANDWIDTH=90000,RESOLUTION=160x90
feed?part=low
#EXT-X-STREAM-INF:BANDWIDTH=180000,RESOLUTION=160x90
feed?part=high
`;

const catalogue = JSON.stringify({
  articles: Array.from({ length: 20_000 }, (_, id) => ({ id, title: `Article ${id}`, path: `/read/${id}` })),
  featured: { title: 'Cup final', sources: [{ src: '/api/play?id=77', type: 'application/x-mpegURL' }] },
});

const encryptedSegment = (number) => ({
  async body({ readMedia }) {
    const cipher = createCipheriv('aes-128-cbc', KEY, IV);
    return Buffer.concat([cipher.update(await readMedia(`hls/seg${number}.ts`)), cipher.final()]);
  },
});

const moreRoutes = {
  '/any/': { file: 'main.mp4' },
  '/api/file': { file: 'main.mp4', type: 'application/octet-stream' },
  '/api/break': { type: 'text/xml', body: VAST },
  '/api/catalogue': { type: 'application/json', method: 'POST', body: catalogue },
  '/live/pier/feed': {
    type: 'text/plain',
    body: ({ url }) => (url.searchParams.get('part') === 'master' ? LIVE_MASTER : routes['/live/pier/now.m3u8'].body()),
  },
  '/slow/tides/index.m3u8': { body: ({ readMedia }) => setTimeout(400, readMedia('hls/index.m3u8')) },
  '/slow/tides/': { dir: 'hls' },
  '/slow/aurora/': { dir: 'hls' },
  '/aes/secret': { body: KEY },
  '/aes/index.m3u8': {
    body: async ({ readMedia }) =>
      String(await readMedia('hls/index.m3u8')).replace(
        '#EXTINF',
        `#EXT-X-KEY:METHOD=AES-128,URI="secret",IV=0x${IV.toString('hex')}\n#EXTINF`,
      ),
  },
  ...Object.fromEntries(Array.from({ length: 12 }, (_, number) => [`/aes/seg${number}.ts`, encryptedSegment(number)])),
};

export const start = (options) => startPages({ ...options, moreRoutes });
