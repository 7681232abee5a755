import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createChannel } from '../../../src/lan/googleCast/channel';
import { createFrameReader, encodeFrame } from '../../../src/lan/googleCast/frames';
import { namespaces } from '../../../src/lan/googleCast/protocol';
import { createEmitter } from '../../../src/shared/emitter';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openChannel({ answersPings = true } = {}) {
  const { on, emit } = createEmitter();
  const read = createFrameReader();
  const written = [];
  const say = (message, source = 'receiver-0') =>
    emit('data', encodeFrame({ source, destination: '*', namespace: '', payload: JSON.stringify(message) }));
  async function write(bytes) {
    written.push(...read(bytes).map(({ payload }) => JSON.parse(payload)));
    if (answersPings && written.at(-1).type === 'PING') setTimeout(say, 1, { type: 'PONG' });
  }
  const destroy = vi.fn();
  const channel = createChannel({ on, write, destroy });
  const ask = () => channel.request('app', namespaces.media, { type: 'GET_STATUS' }, 8_000);
  return { channel, written, destroy, say, ask };
}

it('pings every five seconds, and leaves no timer once closed', async () => {
  const { channel, written } = openChannel();
  await vi.advanceTimersByTimeAsync(61_000);
  expect(written).toEqual(Array(12).fill({ type: 'PING' }));
  expect(channel.isOpen()).toBe(true);
  channel.close();
  expect(vi.getTimerCount()).toBe(0);
});

it('hangs up on a TV that has stopped answering pings', async () => {
  const { destroy } = openChannel({ answersPings: false });
  await vi.advanceTimersByTimeAsync(9_000);
  expect(destroy).toHaveBeenCalledOnce();
});

it('does not trust a connection after the app was suspended', () => {
  const { channel } = openChannel();
  vi.setSystemTime(Date.now() + 60_000);
  expect(channel.isOpen()).toBe(false);
});

it('does not take a reply to another sender for its own', async () => {
  const { ask, say, written } = openChannel();
  const reply = ask();
  say({ type: 'LOAD_FAILED', requestId: 1 }, 'app');
  say({ type: 'MEDIA_STATUS', requestId: written.at(-1).requestId }, 'app');
  expect(await reply).toMatchObject({ type: 'MEDIA_STATUS' });
});

it('stops waiting for an app that closes, and greets it again next time', async () => {
  const { ask, say, written } = openChannel();
  const first = ask();
  say({ type: 'CLOSE' }, 'app');
  expect(await first).toBeNull();
  const second = ask();
  say({ type: 'CLOSE' });
  await expect(second).rejects.toMatchObject({ code: 'unreachable' });
  expect(written.map(({ type }) => type)).toEqual(['CONNECT', 'GET_STATUS', 'CONNECT', 'GET_STATUS']);
});
