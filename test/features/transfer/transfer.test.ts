import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import getPort from 'get-port';
import { describe, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createNodeFileStore } from '../../../dev/node/fileStore';
import { createDocuments } from '../../../src/features/files/documents';
import { createNotices } from '../../../src/features/notices/notices';
import { secondsLeft } from '../../../src/features/transfer/job';
import { createTransfer } from '../../../src/features/transfer/transfer';
import '../../../src/i18n';
import { createEmitter } from '../../../src/shared/emitter';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { eventually, occupyPort, setUpServers } from '../../lan/serverRig';
import { connectComputer } from '../../support/computer';

/** The service on the phone's own HTTP code, saving into a real My Documents. */
async function openTransfer({ port, isOn = true } = {}) {
  const { transferServer, folder, world } = await setUpServers('android');
  const transferPort = port ?? (await getPort({ host: '127.0.0.1' }));
  const phone = { freeBytes: 1e12, wakeLocks: 0 };
  const [events, repository] = [createEmitter(), createMemoryRepository()];
  const wifi = createStore(() => ({ address: world.address }));
  const fileStore = { ...createNodeFileStore(folder), freeBytes: async () => phone.freeBytes };
  const documents = createDocuments({ repository, fileStore, newId: randomUUID });
  function keepScreenAwake() {
    phone.wakeLocks++;
    return () => phone.wakeLocks--;
  }
  const transfer = createTransfer({
    transferServer,
    documents,
    wifi,
    randomBytes,
    newId: randomUUID,
    notices: createNotices(),
    preferences: { get: () => ({ transferPort }) },
    system: { on: events.on, keepScreenAwake },
    findFontFiles: () => Promise.reject(new Error('The fonts are missing')),
  });

  const [status, jobs] = [transfer.status.getState, transfer.jobs.getState];
  const reaches = (phase) => eventually(() => expect(status().phase).toBe(phase)).then(status);
  const computer = async () => connectComputer(await reaches('ready'));
  if (isOn) transfer.switchOn();

  return {
    ...transfer,
    ...{ phone, world, repository, documents, status, jobs, reaches, computer },
    lock: () => events.emit('background'),
    setWifi: (address) => wifi.setState({ address: (world.address = address) }),
    files: () => documents.store.getState().files,
    onDisk: async () => (await fs.readdir(folder, { recursive: true, withFileTypes: true })).filter((e) => e.isFile()),
    async inMidUpload() {
      const upload = await (await computer()).sendHalf('Holiday.mp4', 8e6);
      await eventually(() => expect(jobs()[0].bytesDone).toBeGreaterThan(0));
      return upload;
    },
  };
}

describe('an upload', () => {
  it('lands whole in Imported, beside one of the same name', async () => {
    const { computer, jobs, files, documents, repository } = await openTransfer();
    const [{ send }, bytes] = [await computer(), randomBytes(300_000)];
    await send('Lake.MP4', bytes);

    expect(await send('Lake.MP4', bytes)).toEqual({ name: 'Lake (2).MP4' });
    expect(jobs()[0]).toMatchObject({ fileName: 'Lake (2).MP4', state: 'done', bytesDone: bytes.length });
    const [imported] = await repository.readAll('folders');
    expect(imported.name).toBe('Imported');
    expect(files()[1]).toMatchObject({ kind: 'video', source: 'wifi', folderId: imported.id });
    expect(bytes.equals(await fs.readFile(new URL(documents.uriOf(files()[1]))))).toBe(true);
  });

  it.each([
    ['../../x', 'x'],
    ['C:\\x\\y.mp4', 'y.mp4'],
    ['<img src=x>.mp4', '<img src=x>.mp4'],
    ['%2e%2e%2fz.mp4', '%2e%2e%2fz.mp4'],
    ['a\0b\r\n\u202egpj.exe', 'abgpj.exe'],
    ['20:14.mp3', '20-14.mp3'],
    [`${'é'.repeat(400)}.mp4`, `${'é'.repeat(125)}.mp4`],
  ])('named %j is shown and kept as %j', async (name, expected) => {
    const { computer, jobs, files, onDisk } = await openTransfer();
    await (await computer()).send(name, randomBytes(10));

    expect([jobs()[0].fileName, files()[0].name]).toEqual([expected, expected]);
    expect(files()[0].path).toMatch(/^kept\/[\w.-]+$/);
    expect(await onDisk()).toHaveLength(1);
  });

  it('is refused when it does not fit beside one that is under way', async () => {
    const { computer, phone, jobs, inMidUpload, clearFinished } = await openTransfer();
    phone.freeBytes = 60e6;
    const first = await inMidUpload();

    expect(await (await computer()).offer('Second.mp4', 9e6)).toEqual({ refusal: 'noSpace' });
    expect(jobs()).toMatchObject([{ state: 'failed', failure: 'noSpace' }, { state: 'receiving' }]);
    clearFinished();
    await first.finish();
    expect(jobs()).toMatchObject([{ state: 'done' }]);
  });

  it('whose record finds the disk full fails on both sides and leaves no file', async () => {
    const { computer, repository, jobs, onDisk } = await openTransfer();
    repository.failing = true;

    expect(await (await computer()).send('Lake.jpg', randomBytes(10))).toEqual({ refusal: 'noSpace' });
    expect(jobs()).toMatchObject([{ state: 'failed', failure: 'noSpace' }]);
    expect(await onDisk()).toEqual([]);
  });

  it.each([
    ['stopped', 'off', ({ switchOff }) => switchOff()],
    ['locked', 'stoppedByLock', ({ lock }) => lock()],
    ['wifiLost', 'waitingForWifi', ({ setWifi }) => setWifi(null)],
  ])('that is cut off fails as %s, and leaves no file, server or wake lock', async (failure, phase, interrupt) => {
    const transfer = await openTransfer();
    await transfer.inMidUpload();
    const { url } = transfer.status();
    expect(transfer.phone.wakeLocks).toBe(1);
    interrupt(transfer);

    await eventually(() => expect(transfer.jobs()).toMatchObject([{ state: 'failed', failure }]));
    expect([transfer.status().phase, transfer.phone.wakeLocks, await transfer.onDisk()]).toEqual([phase, 0, []]);
    await expect(fetch(url)).rejects.toThrow();
  });
});

describe('the server', () => {
  it('shows another port when its own is taken, and gives the page texts that it can fill in', async () => {
    const port = await occupyPort();
    const { url, code } = await (await openTransfer({ port })).reaches('ready');

    expect(new URL(url).port).not.toBe(String(port));
    expect(code).toMatch(/^\d{6}$/);
    expect(await (await fetch(url)).text()).toContain('{{done}} of {{total}} saved');
  });

  it('starts when Wi-Fi comes, unless the phone was locked meanwhile', async () => {
    const { switchOn, setWifi, lock, status, reaches } = await openTransfer({ isOn: false });
    setWifi(null);
    switchOn();
    expect(status().phase).toBe('waitingForWifi');
    setWifi('127.0.0.1');
    await reaches('ready');

    setWifi(null);
    lock();
    setWifi('127.0.0.1');
    expect(status().phase).toBe('off');
  });

  // Only Linux has a second loopback address.
  it.runIf(process.platform === 'linux')('follows the phone to a new address in mid-upload', async () => {
    const { inMidUpload, setWifi, computer, status, jobs, onDisk } = await openTransfer();
    await inMidUpload();
    setWifi('127.0.0.2');
    await (await computer()).send('Holiday.mp4', randomBytes(10));

    expect(status()).toMatchObject({ url: expect.stringContaining('//127.0.0.2:'), wasRestarted: true });
    expect(jobs()).toMatchObject([{ state: 'done' }, { state: 'failed', failure: 'wifiLost' }]);
    expect(await onDisk()).toHaveLength(1);
  });

  it('takes no code after ten wrong ones, whatever the Wi-Fi does, until it is switched on again', async () => {
    const { computer, reaches, setWifi, status, switchOn } = await openTransfer();
    const letIn = await computer();
    const { url, code } = status();
    for (let tries = 0; tries < 10; tries++) await connectComputer({ url, code: 'wrong' });

    await reaches('lockedOut');
    expect((await connectComputer({ url, code })).refusal).toBe('lockedOut');
    expect(await letIn.send('Lake.jpg', randomBytes(10))).toEqual({ name: 'Lake.jpg' });
    [null, '127.0.0.1'].forEach(setWifi);
    expect(status().phase).toBe('off');
    switchOn();
    expect((await computer()).refusal).toBeUndefined();
  });

  it('ends as the switch was left, however fast it is flicked', async () => {
    const { switchOn, switchOff, status, computer, phone } = await openTransfer({ isOn: false });
    for (let waits = 0; waits < 8; waits++) {
      switchOn();
      for (let wait = 0; wait < waits; wait++) await new Promise(setImmediate);
      switchOff();
    }
    expect([status().phase, phone.wakeLocks]).toEqual(['off', 0]);
    switchOn();
    expect([(await computer()).refusal, phone.wakeLocks]).toEqual([undefined, 1]);
  });

  it('says so when it cannot listen', async () => {
    const { world, switchOn, reaches, phone } = await openTransfer({ isOn: false });
    world.address = null;
    switchOn();
    await reaches('couldNotStart');
    expect(phone.wakeLocks).toBe(0);
  });
});

it('estimates the time left once the rate has settled', () => {
  expect([secondsLeft(25, 100, 300), secondsLeft(0, 100, 5000), secondsLeft(25, 100, 5000)]).toEqual([null, null, 15]);
});
