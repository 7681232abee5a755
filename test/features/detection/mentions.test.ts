import { describe, expect, it } from 'vitest';
import { readText } from '../../../src/features/detection/reading/mentions';
import { CDN } from './support';

const mentionsIn = (text) => readText([text], `${CDN}/`).mentions;

describe('videos named in scripts and replies', () => {
  it.each([
    [String.raw`{"a":"\/x.mp4?e=1\u0026h=2"}`, ['/x.mp4?e=1&h=2']],
    [`html = '<video src="/x.mp4?e=1&amp;h=2">'`, ['/x.mp4?e=1&h=2']],
    [`u = "https%3A%2F%2Fcdn.example%2Fx.m3u8"`, ['/x.m3u8']],
    [`play(wide ? '/x.mp4' : '/y.mp4')`, ['/x.mp4', '/y.mp4']],
    [`t.replace(/"/g, ''), p = { file: "x.mp4" }`, ['/x.mp4']],
    [`{"src":"/play/7","type":"video/mp4"}`, ['/play/7']],
    [`${CDN}/x.m3u8\n`, ['/x.m3u8']],
    [`load(base + '/index.m3u8'); load('/x.mp4?t=' + token); load(\`/\${id}.mp4\`)`, []],
    [`// '/old.mp4'\n/* "/older.mp4" */`, []],
    [`{"name":"holiday.mp4","q":"/search?q=a.mp4","/key.mp4":1}`, []],
    [`{"@type":"AudioObject","contentUrl":"/talk.mp4"}`, []],
  ])('%s', (text, paths) => {
    expect(mentionsIn(text).map(({ url }) => url)).toEqual(paths.map((path) => CDN + path));
  });

  it('takes the details from JSON-LD', () => {
    const video = {
      '@type': 'VideoObject',
      author: { name: 'Coast' },
      name: 'Salt &amp; rye',
      duration: 'PT2M',
      thumbnailUrl: ['/p.jpg'],
      contentUrl: '/v/7',
    };

    expect(mentionsIn(JSON.stringify({ '@graph': [video] }))).toMatchObject([
      { url: `${CDN}/v/7`, title: 'Salt & rye', durationSec: 120, poster: `${CDN}/p.jpg` },
    ]);
  });

  it.each([
    [{ hlsUrl: '/a.m3u8', files: { hd: { url: '/b.mp4' } } }, true],
    [{ sources: ['/a.webm', '/b.mp4'] }, true],
    [{ title: 'Series', episodes: ['/a.mp4', '/b.mp4'] }, false],
    [{ items: [{ url: '/a.mp4' }, { url: '/b.mp4' }] }, false],
    [{ video: '/a.mp4', trailer: '/b.mp4' }, false],
  ])('takes %j for one video: %s', (data, isOne) => {
    const [first, second] = mentionsIn(JSON.stringify(data));

    expect(!!first.group && first.group === second.group).toBe(isOne);
  });
});
