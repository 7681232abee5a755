import { randomBytes } from 'node:crypto';
import { delay, range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { connectRaw, eventually, listeners, occupyPort } from '../serverRig';
import { code, startTransfer } from './transferRig';

const film = randomBytes(3_000_000);
const opening = '--edge\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n';
const closing = '\r\n--edge--\r\n';

async function call(url, body, { method = 'POST', ...headers } = {}) {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: { ...(!isForm && { 'content-type': 'application/json' }), ...headers },
    body: isForm ? body : JSON.stringify(body),
  });
  return { status: response.status, ...JSON.parse((await response.text()) || '{}') };
}

async function signIn(listener, options) {
  const rig = await startTransfer(listener, options);
  const authorization = `Bearer ${(await call(`${rig.url}/pass`, { code })).pass}`;
  const ask = (sizeBytes, name = 'film.mp4') => call(`${rig.url}/uploads`, { name, sizeBytes }, { authorization });
  const giveUp = (ticket, reason) =>
    call(`${rig.url}/uploads/${ticket}`, { reason }, { method: 'DELETE', authorization });

  function send(ticket, ...files) {
    const form = new FormData();
    for (const bytes of files) form.append('file', new Blob([bytes]));
    return call(`${rig.url}/uploads/${ticket}`, form, { authorization });
  }

  async function sendHead(ticket, contentLength) {
    const client = await connectRaw(rig.url);
    client.socket.write(
      `POST /uploads/${ticket} HTTP/1.1\r\nHost: ${new URL(rig.url).host}\r\nAuthorization: ${authorization}\r\n` +
        `Content-Type: multipart/form-data; boundary=edge\r\nContent-Length: ${contentLength}\r\n\r\n`,
    );
    return client;
  }

  async function sendFirstMegabyte() {
    const { ticket } = await ask(film.length);
    const client = await sendHead(ticket, opening.length + film.length + closing.length);
    client.socket.write(Buffer.concat([Buffer.from(opening), film.subarray(0, 1e6)]));
    await eventually(() => expect(rig.jobs[0].bytesDone + rig.endings().length).toBeGreaterThan(0));
    return { ...client, ticket };
  }

  async function expectAborted(reason) {
    await eventually(() => expect(rig.endings()).toEqual([reason]));
    expect(await rig.storedFiles()).toEqual([]);
  }

  return { ...rig, ask, send, giveUp, sendHead, sendFirstMegabyte, expectAborted };
}

describe.each(listeners)('on the %s listener', (listener) => {
  test('stores files sent side by side, byte for byte, and says what each was saved as', async () => {
    const { ask, send, world, storedBytes, endings } = await signIn(listener);
    world.nameFor = async (name) => `${name} (2)`;
    const files = [film, film.subarray(5, 600_000), Buffer.alloc(0)];
    const tickets = [];
    for (const bytes of files) tickets.push((await ask(bytes.length, '../../Café 🎬')).ticket);

    const answers = await Promise.all(files.map((bytes, index) => send(tickets[index], bytes)));

    expect(answers).toEqual(files.map(() => ({ status: 200, name: '../../Café 🎬 (2)' })));
    for (const [index, bytes] of files.entries()) expect((await storedBytes(index)).equals(bytes)).toBe(true);
    expect(endings()).toEqual(['saved', 'saved', 'saved']);
  });

  test('refuses what is too large, or does not fit beside the other uploads', async () => {
    const { ask, giveUp, world } = await signIn(listener);
    world.freeBytes = 5 * 1024 ** 3;

    expect(await ask(4 * 1024 ** 3 + 1)).toEqual({ status: 413, refusal: 'tooLarge' });
    const answers = await Promise.all([ask(4 * 1024 ** 3), ask(4 * 1024 ** 3)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 507]);

    await giveUp(answers.find(({ ticket }) => ticket).ticket, 'cancelled');
    expect(await ask(4 * 1024 ** 3)).toMatchObject({ status: 200 });
  });

  test('refuses a body larger than announced before any of it is sent', async () => {
    const { ask, sendHead, expectAborted } = await signIn(listener);

    const client = await sendHead((await ask(10)).ticket, 5e9);

    await eventually(() => expect(client.received()).toMatch('HTTP/1.1 400'));
    await expectAborted('interrupted');
  });

  test.each([
    ['a shorter file', ['123']],
    ['a longer file', ['12345']],
    ['two files', ['12', '34']],
  ])('does not keep %s than was announced', async (_, files) => {
    const { ask, send, expectAborted } = await signIn(listener);

    expect(await send((await ask(4)).ticket, ...files)).toEqual({ status: 400, refusal: 'interrupted' });
    await expectAborted('interrupted');
  });

  test('a ticket stores one file only', async () => {
    const { ask, send, storedBytes, endings } = await signIn(listener);
    const { ticket } = await ask(5);

    await send(ticket, 'first');
    await send(ticket, 'again');

    expect([String(await storedBytes(0)), endings()]).toEqual(['first', ['saved']]);
    expect(await send('unknown', 'other')).toEqual({ status: 400, refusal: 'badRequest' });
  });

  test('reports progress, and leaves nothing when the computer cancels', async () => {
    const { sendFirstMegabyte, giveUp, jobs, expectAborted } = await signIn(listener);
    const { ticket } = await sendFirstMegabyte();

    expect(jobs[0].bytesDone).toSatisfy((bytes) => bytes > 0 && bytes <= 1e6);
    expect(await giveUp(ticket, 'cancelled')).toMatchObject({ refusal: 'cancelled' });
    await expectAborted('cancelled');
  });

  test('leaves nothing when the connection closes', async () => {
    const { sendFirstMegabyte, expectAborted } = await signIn(listener);

    (await sendFirstMegabyte()).socket.end();

    await expectAborted('interrupted');
  });

  test('gives up an upload that stalls', async ({ onTestFinished }) => {
    vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const { sendFirstMegabyte, expectAborted } = await signIn(listener);
    const { socket } = await sendFirstMegabyte();

    await eventually(() => {
      vi.advanceTimersByTime(40_000);
      expect(socket.closed).toBe(true);
    });

    await expectAborted('interrupted');
  });

  test('stopping aborts what is running before it resolves', async () => {
    const { url, sendFirstMegabyte, ask, transferServer, endings, storedFiles } = await signIn(listener);
    await sendFirstMegabyte();
    await ask(10);

    await transferServer.stop();

    expect([endings(), await storedFiles()]).toEqual([['stopped', 'stopped'], []]);
    await expect(fetch(url)).rejects.toThrow();
  });

  test('tells the computer when the disk fails in mid-upload', async () => {
    const { sendFirstMegabyte, giveUp, world, expectAborted } = await signIn(listener);
    world.beforeAppend = () => Promise.reject(new Error('ENOSPC'));

    const { ticket } = await sendFirstMegabyte();

    expect(await giveUp(ticket, 'interrupted')).toEqual({ status: 507, refusal: 'noSpace' });
    await expectAborted('noSpace');
  });

  test('holds the sender back while the disk is busy', async () => {
    const { ask, sendHead, world, endings } = await signIn(listener);
    let freeDisk;
    const diskIsFree = new Promise((resolve) => (freeDisk = resolve));
    world.beforeAppend = () => diskIsFree;
    const body = Buffer.concat([Buffer.from(opening), Buffer.alloc(64e6), Buffer.from(closing)]);
    const { socket, closed } = await sendHead((await ask(64e6)).ticket, body.length);

    const sending = new Promise((resolve) => socket.write(body, () => resolve('all sent')));
    const whileBusy = await Promise.race([sending, delay(300).then(() => 'held back')]);
    freeDisk();
    await closed;

    expect([whileBusy, endings()]).toEqual(['held back', ['saved']]);
  });

  test('lets nobody in without the code, and accepts none after ten wrong ones', async () => {
    const { url, ask, transferServer } = await signIn(listener);
    const onLockedOut = vi.fn();
    transferServer.on('lockedOut', onLockedOut);

    const offer = { name: 'a', sizeBytes: 1 };
    expect(await call(`${url}/uploads`, offer, { authorization: `Bearer ${code}` })).toMatchObject({ status: 401 });
    const guesses = await Promise.all(range(12).map((n) => call(`${url}/pass`, { code: `${100_000 + n}` })));

    expect(guesses.filter(({ refusal }) => refusal === 'wrongCode')).toHaveLength(9);
    expect(await call(`${url}/pass`, { code })).toEqual({ status: 423, refusal: 'lockedOut' });
    expect(onLockedOut).toHaveBeenCalledOnce();
    expect(await ask(1)).toMatchObject({ status: 200 });
  });

  test('another website can neither get in nor use up the tries', async () => {
    const { url } = await startTransfer(listener);
    const renamed = await connectRaw(url);

    renamed.socket.write(
      `POST /pass HTTP/1.1\r\nHost: other.example\r\nContent-Type: application/json\r\nContent-Length: 17\r\n\r\n{"code":"${code}"}`,
    );
    for (const guess of [code, ...range(10).map(String)]) {
      expect(await call(`${url}/pass`, { code: guess }, { origin: 'http://other.example' })).toEqual({ status: 403 });
      expect(await call(`${url}/pass`, { code: guess }, { 'content-type': 'text/plain' })).toMatchObject({
        status: 400,
      });
    }

    expect(await renamed.closed).toMatch('HTTP/1.1 403');
    expect(await call(`${url}/pass`, { code }, { origin: url })).toMatchObject({ status: 200 });
  });

  test('takes another port when the preferred one is in use', async () => {
    const preferredPort = await occupyPort();

    const { url } = await startTransfer(listener, { preferredPort });

    expect(Number(new URL(url).port)).not.toBe(preferredPort);
    expect(await (await fetch(`${url}/index.html`)).text()).toContain('Enter the code from your phone');
  });
});

test('passes over a port that browsers refuse', async () => {
  const { url } = await startTransfer('android', { preferredPort: 6666 });

  expect((await fetch(url)).status).toBe(200);
});

test('does not start without Wi-Fi', async () => {
  const { start, world } = await startTransfer('android');
  world.address = null;

  await expect(start()).rejects.toMatchObject({ code: 'noWifi' });
});

test.each([[-1], [1.5], ['10'], [null], [1, 'n'.repeat(2000)]])(
  'refuses a malformed offer of %s bytes',
  async (...offer) => {
    const { ask, jobs } = await signIn('android');

    expect([await ask(...offer), jobs]).toEqual([{ status: 400, refusal: 'badRequest' }, []]);
  },
);

test('refuses a ninth upload at once', async () => {
  const { ask } = await signIn('android');

  const answers = await Promise.all(range(9).map(() => ask(1)));

  expect(answers.filter(({ ticket }) => !ticket)).toEqual([{ status: 429, refusal: 'busy' }]);
});

test('aborts an upload whose commit fails', async () => {
  const { ask, send, world, expectAborted } = await signIn('android');
  world.nameFor = () => Promise.reject(new Error('The record could not be written'));

  expect(await send((await ask(2)).ticket, 'hi')).toEqual({ status: 500, refusal: 'notSaved' });
  await expectAborted('notSaved');
});

test.each([
  ['admitted is aborted', 'beforeAdmit', 'stopped'],
  ['committed is kept', 'nameFor', 'saved'],
])('on a stop, a file that is just being %s', async (_, step, ending) => {
  const { ask, send, world, transferServer, endings } = await signIn('android');
  let stopping;
  world[step] = async () => {
    stopping = transferServer.stop();
    await cutOff;
  };

  const cutOff = expect(ask(2).then(({ ticket }) => send(ticket, 'hi'))).rejects.toThrow();
  await cutOff;
  await stopping;

  expect(endings()).toEqual([ending]);
});
