import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isDirectMediaLink, mayRequest } from '../../../src/features/detection/links/urls';

describe('isDirectMediaLink', () => {
  it.each([
    ['HTTP://Example.com/Clip.MP4', true],
    ['https://example.com/live.m3u8;jsessionid=1', true],
    ['https://example.com/東京 été.webm#t=4', true],
    ['https://example.com/rec 10:30.mp4', true],
    ['https://example.com/search?q=clip.mp4', false],
    ['https://example.com/clip.mp4.jpg', false],
    ['https://example.com/clip.mp4/comments', false],
    ['https://example.com/wiki/File:Clip.webm', false],
    ['https://example.mov', false],
    ['file:///clip.mp4', false],
  ])('%s: %s', (url, isVideo) => expect(isDirectMediaLink(url)).toBe(isVideo));

  it('goes by the scheme and the path alone', () => {
    const property = fc.property(fc.constantFrom('?', '#'), fc.string({ unit: 'binary' }), (mark, rest) => {
      expect(isDirectMediaLink(`https://example.com/a.Mp4${mark}${rest}`)).toBe(true);
      expect(isDirectMediaLink(`https://example.com/a${mark}${rest}.mp4`)).toBe(false);
      expect(isDirectMediaLink(`javascript:${rest}.mp4`)).toBe(false);
    });
    fc.assert(property, { seed: 3, numRuns: 1000 });
  });
});

describe('mayRequest', () => {
  const device = [
    'localhost',
    'a.localhost.',
    '127.0.0.1',
    '0x7f.1',
    '2130706433',
    '0.0.0.0',
    '[::1]',
    '[::ffff:127.0.0.1]',
    'example.com@127.0.0.1',
  ];
  const lan = ['10.0.0.2', '172.31.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1', '[fd00::1]', 'nas', 'nas.local'];
  const fromEach = (host) =>
    ['https://example.com/', 'http://192.168.1.9/', 'http://localhost:3000/'].map((page) =>
      mayRequest(`http://${host}/`, page),
    );

  it.each(device)('lets only a page on the phone reach %s', (host) =>
    expect(fromEach(host)).toEqual([false, false, true]),
  );
  it.each(lan)('keeps public pages from %s', (host) => expect(fromEach(host)).toEqual([false, true, true]));
  it.each(['cdn.example', '10.cdn.example', '203.0.113.5', '[2001:db8::1]'])('lets any page reach %s', (host) =>
    expect(fromEach(host)).toEqual([true, true, true]),
  );
});
