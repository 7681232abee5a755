import { expect, test, vi } from 'vitest';
import { createMusic } from '../../../src/features/music/music';
import { aFilm, aSong, inLivingRoom, pass } from '../session/livingRoom';

const songs = ['one', 'two', 'three'].map((name) => aSong(name));

/** Reports as expo-audio's player does: a moment after each change. */
function createAudio() {
  let listener;
  const status = { isLoaded: false, playing: false, currentTime: 0, duration: 180 };
  function report(changes, once = {}) {
    const sent = { ...Object.assign(status, changes), ...once };
    setTimeout(() => listener(sent), 10);
  }
  const audio = {
    status,
    report,
    loads: [],
    lockScreen: null,
    addListener: (_name, given) => (listener = given),
    play: () => report({ playing: true }),
    pause: () => report({ playing: false }),
    seekTo: async (currentTime) => report({ currentTime }),
    finish: () => report({ playing: false, currentTime: 180 }, { didJustFinish: true }),
    setActiveForLockScreen: (_isActive, { title }) => (audio.lockScreen = title),
    clearLockScreenControls: () => (audio.lockScreen = null),
    replace({ uri }) {
      audio.loads.push(uri);
      report({ isLoaded: uri !== 'broken', currentTime: 0 }, uri === 'broken' && { error: 'Source error' });
    },
  };
  return audio;
}

async function listening(first = songs[0], list = songs) {
  const room = await inLivingRoom();
  const audio = createAudio();
  const locate = async (refId) =>
    refId === 'gone' ? Promise.reject(new Error('No such file')) : { playableUri: refId };
  const music = createMusic({ ...room, locate, claimAudio: async () => Object.assign(audio, { isClaimed: true }) });
  music.phone.start(first, list);
  await pass(0.1);

  async function after(action) {
    action();
    await pass(0.7);
    return music.phone.store.getState();
  }
  return { room, audio, music, phone: music.phone, after };
}

test('plays through the list with each title on the lock screen, and rests at the start of the last song', async () => {
  const { audio, after } = await listening(songs[1]);
  expect(audio).toMatchObject({ lockScreen: 'two', status: { playing: true } });

  expect(await after(audio.finish)).toMatchObject({ track: songs[2], playback: 'playing' });
  expect(await after(audio.finish)).toMatchObject({ track: songs[2], playback: 'paused', positionSec: 0 });
  expect(audio).toMatchObject({ loads: ['two', 'three'], lockScreen: 'three' });
});

test.each([
  [96, 96],
  [null, 180],
])('a song whose known length is %s shows %i s', async (durationSec, shownSec) => {
  const { phone } = await listening(aSong('memo', { durationSec }));
  expect(phone.store.getState().durationSec).toBe(shownSec);
});

test('an end that is reported twice skips no song', async () => {
  const { audio, after } = await listening();
  audio.finish();
  expect(await after(audio.finish)).toMatchObject({ track: songs[1], playback: 'playing' });
});

test('two quick taps on Next load only the song that they reach', async () => {
  const { audio, phone, after } = await listening();
  phone.step('next');
  await after(() => phone.step('next'));
  expect(audio.loads).toEqual(['one', 'three']);
});

test('follows a pause and a seek from the lock screen', async () => {
  const { audio, after } = await listening();
  expect(await after(() => audio.report({ playing: false, currentTime: 42 }))).toMatchObject({
    playback: 'paused',
    positionSec: 42,
  });
});

test('a pause while a song loads keeps it silent', async () => {
  const { audio, phone, after } = await listening();
  phone.step('next');
  expect(await after(phone.pause)).toMatchObject({ track: songs[1], playback: 'paused' });
  expect(audio.status.playing).toBe(false);
});

test('takes the sound back before it resumes, since a video may have had it', async () => {
  const { audio, phone, after } = await listening();
  await after(phone.pause);
  audio.isClaimed = false;
  await after(phone.play);
  expect(audio).toMatchObject({ isClaimed: true, status: { playing: true } });
});

test('a pause right after Play wins', async () => {
  const { audio, phone, after } = await listening();
  await after(phone.pause);
  phone.play();
  await after(phone.pause);
  expect(audio.status.playing).toBe(false);
});

test('stays paused, and says why, when a call has the sound', async () => {
  const { room, audio, phone, after } = await listening();
  await after(phone.pause);
  const show = vi.spyOn(room.notices, 'show');
  audio.play = () => {
    throw new Error('Session activation failed');
  };
  expect(await after(phone.play)).toMatchObject({ playback: 'paused' });
  expect(show).toHaveBeenCalledWith({ tone: 'problem', message: expect.stringContaining('call') });
});

test.each(['broken', 'gone'])('a song that is %s fails, and Next gets past it', async (name) => {
  const { phone, after } = await listening(aSong(name), [aSong(name), songs[0]]);
  expect(phone.store.getState().playback).toBe('failed');
  expect(await after(() => phone.step('next'))).toMatchObject({ track: songs[0], playback: 'playing' });
});

test.each([
  ['a cast', ({ room }) => room.session.cast({ media: aFilm('valley') })],
  ['deleting its file', ({ music }) => music.forget(new Set(['one']))],
])('%s silences the song', async (_name, interrupt) => {
  const scene = await listening();
  expect(await scene.after(() => interrupt(scene))).toMatchObject({ track: null });
  expect(scene.audio).toMatchObject({ lockScreen: null, status: { playing: false } });
});

test('repeat drives the TV too, and the song comes back to the phone at its place', async () => {
  const { room, audio, music, after } = await listening();
  await after(() => room.session.cast(music.castRequest(songs[2], songs)));
  expect(room.session.canStep('next')).toBe(false);

  music.cycleRepeat();
  await after(() => room.tv.push({ state: 'stopped', stopReason: 'finished' }));
  room.tv.push({ positionSec: 75 });

  expect(await after(music.bringToPhone)).toMatchObject({ track: { refId: 'one' }, playback: 'playing' });
  expect(audio.status.currentTime).toBe(75);
  expect(room.now().state).toBe('stopped');
});
