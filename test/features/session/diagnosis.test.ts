import { describe, expect, it, vi } from 'vitest';
import { explainFailure } from '../../../src/features/session/explainFailure';
import { aFilm, inLivingRoom, pass } from './livingRoom';

const stream = { mediaUrl: 'http://films.example/valley.m3u8', mediaType: 'hls', mimeType: 'application/x-mpegurl' };
const secure = { mediaUrl: 'https://films.example/valley.mp4' };
const sameTv = { name: '[TV] Living Room', address: '192.0.2.20' };
const answers =
  (status, body = 'bytes', headers = {}) =>
  async () =>
    new Response(body, { status, headers });

describe('a video that will not play', () => {
  it.each([
    ['refused', 'mediaUnreachable', answers(403)],
    ['gone', 'mediaUnreachable', answers(404)],
    ['siteDown', 'mediaUnreachable', () => Promise.reject(new TypeError('fetch failed'))],
    ['notMedia', 'unsupportedFormat', answers(200, '<!DOCTYPE html><title>Sign in</title>')],
    ['format', 'unsupportedFormat', answers(206)],
    ['format', 'mediaUnreachable', answers(200), stream],
    ['noHead', 'mediaUnreachable', async (_, { method }) => new Response('', { status: method ? 405 : 206 })],
    ['https', 'mediaUnreachable', answers(206), secure],
    [null, 'mediaUnreachable', answers(206)],
  ])('has the cause %s after %s', async (cause, code, fetch, details = {}) => {
    const room = await inLivingRoom({ fetch });
    room.tv.script.fails.load = code;
    await room.cast(aFilm('valley', details));
    expect(room.now().failure).toEqual({ step: 'load', code, cause });
    expect(JSON.stringify(explainFailure(room.now().failure, 'Living Room'))).not.toMatch(/casting\.|{{/);
  });

  it.each([
    ['noCors', {}],
    [null, { 'access-control-allow-origin': '*' }],
  ])('on Google Cast has the cause %s with headers %o', async (cause, headers) => {
    const room = await inLivingRoom({ fetch: answers(200, '#EXTM3U', headers) });
    await room.connect(1);
    room.other.script.fails.load = 'mediaUnreachable';
    await room.cast(aFilm('valley', stream));
    expect(room.now().failure.cause).toBe(cause);
  });

  it('is not looked for inside the home network when a public page named it', async () => {
    const fetch = vi.fn(answers(302, '', { location: 'http://nas.local/admin' }));
    const room = await inLivingRoom({ fetch });
    room.tv.script.fails.load = 'mediaUnreachable';
    await room.cast();
    expect(fetch.mock.calls.map(([url]) => url)).toEqual(['http://films.example/valley.mp4']);
  });

  it('gets a hint after 3 s and an error after 30 s, which a late start clears', async () => {
    const room = await inLivingRoom();
    room.tv.script.confirmMs = 35_000;
    await room.cast();
    await pass(3);
    expect(room.now()).toMatchObject({ state: 'loading', slowStart: true });
    await pass(27);
    expect(room.now().errorCode).toBe('neverStarted');
    await pass(5);
    expect(room.now()).toMatchObject({ state: 'playing', slowStart: false });
  });

  it('is renewed from its page when its saved link has expired, once', async () => {
    const room = await inLivingRoom({ fetch: answers(403) });
    const expired = [];
    room.session.on('linkExpired', (link) => expired.push(link));
    await room.watchUntil(252);
    room.tv.script.neverStarts = true;
    await room.cast();
    await pass(3);

    const { video } = aFilm('valley', { mediaUrl: 'http://films.example/fresh/valley.mp4' });
    expired[0].resumeWith(video, [video]);
    await pass(4);
    expect(room.tv.callsTo('load').at(-1).slice(0, 3)).toEqual([video.mediaUrl, 'video/mp4', 252]);
    expect(room.history.all()).toMatchObject([{ mediaUrl: video.mediaUrl, lastPositionSec: 252 }]);
    expect(expired).toHaveLength(1);
    expect(room.session.nextSteps()).toEqual(['freshLink', 'mirroring']);
  });

  it("offers the TV's other protocol and the page's next video", async () => {
    const room = await inLivingRoom({ otherDevice: sameTv });
    const [film, trailer] = [aFilm('valley', stream), aFilm('trailer')];
    room.other.script.fails.load = room.tv.script.fails.load = 'mediaUnreachable';
    await room.cast(film, { foundWith: [film.video, trailer.video] });
    expect([room.other.callsTo('load').length, room.tv.callsTo('load').length]).toEqual([1, 0]);
    expect(room.session.nextSteps()).toEqual(['otherProtocol', 'otherVideo', 'mirroring']);

    for (const step of ['otherProtocol', 'otherVideo']) {
      room.session.takeStep(step);
      await pass(1);
    }
    expect(room.tv.callsTo('load').map(([url]) => url)).toEqual([film.refId, trailer.refId]);
  });

  it('marks a TV that fails on https, until it plays one', async () => {
    const room = await inLivingRoom();
    room.tv.script.fails.load = 'mediaUnreachable';
    await room.cast(aFilm('valley', secure));
    expect(room.savedDevices.all()).toMatchObject([{ failsHttps: true }]);
    room.tv.script.fails = {};
    room.session.retry();
    await pass(1);
    expect(room.savedDevices.all()).toMatchObject([{ failsHttps: false }]);
  });
});
