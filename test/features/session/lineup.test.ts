import { describe, expect, it } from 'vitest';
import { aFilm, aSong, inLivingRoom, pass } from './livingRoom';

const loaded = ({ tv }) => tv.callsTo('load').map(([, , , { title }]) => title);
const aPhoto = (name) => aSong(name, { kind: 'photo', mimeType: 'image/jpeg', durationSec: null });

describe('what plays next', () => {
  it('is the next item at a natural end, then nothing, with the notification kept in between', async () => {
    const room = await inLivingRoom();
    room.tv.durationOf = () => 3;
    room.queue.add([aSong('one'), aSong('two')]);
    room.session.play();
    await pass(6);
    expect(room.phone.notification).toEqual({ title: 'two', text: 'Casting to Living Room' });
    await pass(6);

    expect(loaded(room)).toEqual(['one', 'two']);
    expect(room.now().state).toBe('stopped');
    expect(room.queue.store.getState()).toEqual({ played: [], current: null, waiting: [] });
    expect(room.phone.notification).toBeNull();
  });

  it.each(['stopped', 'replaced', 'receiverQuit', 'failed'])('is nothing when the TV says %s', async (stopReason) => {
    const room = await inLivingRoom();
    await room.cast(aFilm('one'));
    room.queue.add([aFilm('two')]);
    room.tv.push({ state: 'stopped', stopReason });
    await pass(5);
    expect(loaded(room)).toEqual(['one']);
  });

  it('puts a new cast at the cursor, between what was played and what waits', async () => {
    const room = await inLivingRoom();
    await room.cast(aFilm('one'));
    room.queue.add([aFilm('three')]);
    await room.cast(aFilm('two'));
    for (const direction of ['next', 'previous', 'previous', 'previous']) {
      room.session.step(direction);
      await pass(1);
    }
    expect(loaded(room)).toEqual(['one', 'two', 'three', 'two', 'one']);
    expect(room.session.canStep('previous')).toBe(false);
  });

  it('walks the list that a song was tapped in, until something is queued', async () => {
    const room = await inLivingRoom();
    const rest = [aSong('two'), aSong('three')];
    await room.cast(aSong('one'), { playlist: { has: () => true, step: () => rest.shift() } });
    room.tv.push({ state: 'stopped', stopReason: 'finished' });
    await pass(1);
    room.queue.add([aFilm('queued')]);
    room.session.step('next');
    await pass(1);
    expect(loaded(room)).toEqual(['one', 'two', 'queued']);
  });

  it('leaves a lone photo up, and shows queued ones for one slideshow interval', async () => {
    const room = await inLivingRoom();
    await room.cast(aPhoto('one'));
    await pass(59);
    expect(room.now().state).toBe('playing');

    room.queue.add([aPhoto('two')]);
    await pass(5);
    expect(room.now()).toMatchObject({ state: 'playing', cast: { item: { refId: 'two' } } });
    await pass(2);
    expect(room.now().state).toBe('stopped');
  });

  it('is never a stopped film once History has been cleared', async () => {
    const room = await inLivingRoom();
    await room.cast(aFilm('one'));
    await room.watchUntil(252, aFilm('two'));
    room.queue.add([aFilm('three')]);
    await room.history.clear();
    expect(room.now().cast).toBeNull();
    expect(room.queue.store.getState()).toMatchObject({ played: [], current: null, waiting: [aFilm('three')] });
  });

  it('is an error and a stopped TV when the next file will not open', async () => {
    const room = await inLivingRoom({ shareFile: () => Promise.reject(new Error('No such file')) });
    await room.cast(aFilm('one'));
    await room.cast(aSong('two'));
    expect(room.now().errorCode).toBe('fileUnavailable');
    expect(room.tv.read().state).toBe('stopped');
  });

  it('has no Previous that leads to the same film, after a resume the next day', async () => {
    const room = await inLivingRoom();
    await room.watchUntil(252);
    await room.restart();
    await room.cast();
    expect(room.session.canStep('previous')).toBe(false);
  });

  it('is never a deleted file', async () => {
    const room = await inLivingRoom();
    await room.cast(aSong('one'));
    room.queue.add([aSong('two'), aSong('three')]);
    room.session.forgetFiles(['one', 'two']);
    await pass(1);
    expect(room.tv.read().state).toBe('stopped');
    room.session.play();
    await pass(1);
    expect(loaded(room)).toEqual(['one', 'three']);
  });
});
