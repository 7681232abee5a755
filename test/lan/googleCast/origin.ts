import { once } from 'node:events';
import express from 'express';

const playlist = (segment, { map = '', end = '#EXT-X-ENDLIST' } = {}) =>
  ['#EXTM3U', '#EXT-X-TARGETDURATION:600', map, '#EXTINF:600,', segment, end, ''].join('\n');

/** Ten minutes of 8-bit silence at 100 Hz. */
function wave() {
  const bytes = Buffer.alloc(44 + 60_000);
  bytes.write('RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0d\0\0\0d\0\0\0\x01\0\x08\0data', 'latin1');
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.writeUInt32LE(bytes.length - 44, 40);
  return bytes;
}

const files = {
  'film.m3u8': playlist('part.ts'),
  'other.m3u8': playlist('part.ts'),
  'no-cors.m3u8': playlist('part.ts'),
  'live.m3u8': playlist('part.ts', { end: '' }),
  'radio.m3u8': playlist('part.aac'),
  'fragmented.m3u8': playlist('part.m4s', { map: '#EXT-X-MAP:URI="part.m4s"' }),
  'part.ts': 'G',
  'part.aac': 'audio',
  'part.m4s': 'fragment',
  'song.wav': wave(),
  'photo.jpg': Buffer.from([0xff, 0xd8, 0xff, 0xd9]),
  'page.html': '<p>Sign in to watch</p>',
};

/** The least that the stand-in's player takes for each kind of media. All that ends lasts ten minutes. */
export async function startOrigin() {
  const app = express().get('/:name', ({ params: { name } }, response) => {
    if (name !== 'no-cors.m3u8') response.set('Access-Control-Allow-Origin', '*');
    if (name in files) response.type(name).send(files[name]);
    else response.sendStatus(404);
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: (name) => `http://127.0.0.1:${server.address().port}/${name}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
