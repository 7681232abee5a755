import { createRequire } from 'node:module';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { LONGEST_ADDRESS, readAddress, shortAddress, siteName } from '../../../src/features/browser/address';

const fromExpo = createRequire(createRequire(import.meta.url).resolve('expo/package.json'));

describe.each([
  ['a standard URL class', URL],
  ['the URL class that Expo gives a phone', fromExpo('whatwg-url-minimum').URL],
])('with %s', (_, urlClass) => {
  beforeAll(() => void vi.stubGlobal('URL', urlClass));
  afterAll(() => void vi.unstubAllGlobals());

  it.each([
    ['example.com', 'https://example.com/'],
    ['Example.COM/Watch?v=A&t=1#top', 'https://example.com/Watch?v=A&t=1#top'],
    ['HTTP://Example.com/Clip.MP4', 'http://example.com/Clip.MP4'],
    ['  example.com \r\n', 'https://example.com/'],
    ['\u200bhttps://example.com/a\u00a0', 'https://example.com/a'],
    ['<https://example.com/a>', 'https://example.com/a'],
    ['“https://example.com/a”', 'https://example.com/a'],
    ['https://example.com/long/\r\n  link.mp4', 'https://example.com/long/link.mp4'],
    ['http:/example.com', 'http://example.com/'],
    ['//example.com/a', 'https://example.com/a'],
    ['example.com/My Film.mp4', 'https://example.com/My%20Film.mp4'],
    ['example.com/@channel', 'https://example.com/@channel'],
    ['example.com/a.mp4?sig=a%2Fb%3D&e=1', 'https://example.com/a.mp4?sig=a%2Fb%3D&e=1'],
    ['example.com:8443', 'https://example.com:8443/'],
    ['192.0.2.5', 'http://192.0.2.5/'],
    ['192.0.2.5:8096', 'http://192.0.2.5:8096/'],
    ['[2001:db8::1]:8096/web', 'http://[2001:db8::1]:8096/web'],
    ['localhost', 'http://localhost/'],
    ['localhost:3000', 'http://localhost:3000/'],
    ['nas:5000', 'http://nas:5000/'],
    ['http://nas', 'http://nas/'],
    ['Media.local/films', 'http://media.local/films'],
    ['me:Secret@192.0.2.5/a.mp4', 'http://me:Secret@192.0.2.5/a.mp4'],
    ['Bücher.example/Größe', 'https://xn--bcher-kva.example/Gr%C3%B6%C3%9Fe'],
    ['bu\u0308cher.example', 'https://xn--bcher-kva.example/'],
    ['http://例え。テスト/動画', 'http://xn--r8jz45g.xn--zckzah/%E5%8B%95%E7%94%BB'],
    ['ｅｘａｍｐｌｅ．ｃｏｍ', 'https://example.com/'],
  ])('opens %j', (typed, url) => {
    expect(readAddress(typed)).toEqual({ kind: 'page', url });
  });

  it.each([
    'sunsets',
    'films & series #1',
    'example.com is down',
    'what is example.com',
    'AC/DC live',
    '3.14',
    '12:30',
    '999.1.1.1',
    'example.com:99999',
    'clip.mp4',
    'someone@example.com',
    'site:example.com',
    'javascript:alert(1)',
    'file:///etc/hosts',
    'data:text/html,<b>',
    'https://',
    '日本語の動画',
  ])('searches for %j', (typed) => {
    const { kind, url } = readAddress(typed);
    expect(kind).toBe('search');
    expect(new URL(url).host).toBe('duckduckgo.com');
    expect(new URL(url).searchParams.get('q')).toBe(typed);
  });

  it('goes nowhere for blank text, and refuses text past the limit', () => {
    expect(readAddress(' \n\u200b')).toEqual({ kind: 'empty' });
    expect(readAddress('a'.repeat(LONGEST_ADDRESS + 1))).toEqual({ kind: 'tooLong' });
  });

  it('leads only to http and https, whatever is typed', () => {
    const pieces = fc.constantFrom('http', 's', ':', '/', '.', '@', 'xn--', 'com', '[', ']', '%', '\ud800', '\n', '80');
    const typed = fc.array(fc.oneof(pieces, fc.string({ unit: 'binary', maxLength: 3 }))).map((all) => all.join(''));
    fc.assert(
      fc.property(typed, (text) => {
        const { kind, url } = readAddress(text);
        if (kind === 'empty') return;
        expect(url).toMatch(/^https?:\/\/[!-~]+$/);
        expect(shortAddress(url)).not.toBe('');
      }),
      { seed: 7, numRuns: 2000 },
    );
  });

  it.each([
    ['https://www.example.com/a', 'example.com'],
    ['http://me:secret@192.0.2.5:8096/', '192.0.2.5:8096'],
    ['https://xn--bcher-kva.example/', 'bücher.example'],
    ['https://xn--e1afmkfd.xn--80akhbyknj4f/', 'пример.испытание'],
    ['https://xn--xample-2of.com/', 'xn--xample-2of.com'],
  ])('names the site of %s', (url, name) => {
    expect(siteName(url)).toBe(name);
  });

  it('shortens an address for a list', () => {
    expect(shortAddress('https://www.example.com/')).toBe('example.com');
    expect(shortAddress('https://example.com/Gr%C3%B6%C3%9Fe/?v=2#t')).toBe('example.com/Größe?v=2');
    expect(shortAddress('https://example.com/100%')).toBe('example.com/100%');
  });
});
