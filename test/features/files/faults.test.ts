import { appendFile } from 'node:fs/promises';
import { mapValues, omit, pick } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { incoming, phoneStorage } from './phoneStorage';

const before = { 'Trips/': null, 'Trips/Alps/': null, 'Trips/a.mp4': 'A', 'Trips/Alps/b.mp4': 'B', 'c.mp4': 'C' };

const operations = {
  import: {
    after: { ...before, 'Imported/': null, 'Imported/new.mp4': 'NEW!' },
    async run({ importer, documents }, _ids, step) {
      async function writeTo(uri) {
        for (const half of ['NE', 'W!']) await step('append', appendFile)(new URL(uri), half);
      }
      await importer.add([incoming('new.mp4', 'NEW!', { writeTo })], await documents.topFolderOf('import'));
      for (const { message } of importer.store.getState().failures) throw new Error(message);
    },
  },
  move: {
    after: { 'Trips/': null, 'Alps/': null, 'a.mp4': 'A', 'Alps/b.mp4': 'B', 'c.mp4': 'C' },
    run: ({ documents }, { alps, a }) => documents.move([alps, a], null),
  },
  rename: {
    after: { ...omit(before, ['Trips/a.mp4']), 'Trips/z.mp4': 'A' },
    run: ({ documents }, { a }) => documents.rename(a, 'z'),
  },
  delete: { after: { 'c.mp4': 'C' }, run: ({ documents }, { trips }) => documents.remove([trips]) },
};

const needsSpace = ['append', 'makeFolder', 'move', 'write'];

/** What becomes of a step, given how many have come since the fault struck. */
const faults = {
  'a kill': { strike: () => new Promise(() => {}) },
  'a full disk': {
    strike: (name) => needsSpace.includes(name) && Promise.reject(new Error('ENOSPC (No space left on device)')),
    message: /enough space/,
  },
  'one error': { strike: (_, since) => since === 0 && Promise.reject(new Error('EIO')), message: /storage|be read/ },
};

async function stockedPhone() {
  const phone = phoneStorage();
  const { documents, add } = phone.launch();
  const { id: trips } = await documents.createFolder('Trips', null);
  const { id: alps } = await documents.createFolder('Alps', trips);
  const [{ id: a }] = [await add('a.mp4', trips, 'A'), await add('b.mp4', alps, 'B'), await add('c.mp4', null, 'C')];
  return { phone, ids: { trips, alps, a } };
}

async function runWithFault(operation, fault, failingStep) {
  const { phone, ids } = await stockedPhone();
  let [steps, onKill] = [-Infinity];
  const killed = new Promise((resolve) => (onKill = resolve));
  const step =
    (name, work) =>
    async (...args) => {
      const since = steps++ - failingStep;
      if (since >= 0 && !fault.message) onKill('killed');
      if (since >= 0) await fault.strike(name, since);
      return work(...args);
    };
  const stepwise = (port, names) => ({ ...port, ...mapValues(pick(port, names), (work, name) => step(name, work)) });
  const app = phone.launch({
    fileStore: stepwise(phone.fileStore, ['makeFolder', 'sizeOf', 'move', 'remove', 'freeBytes']),
    repository: stepwise(phone.repository, ['write']),
  });
  await app.documents.load();
  steps = 0;
  const outcome = await Promise.race([
    killed,
    operation.run(app, ids, step).then(
      () => 'done',
      (error) => error,
    ),
  ]);
  return { phone, app, outcome, hasStruck: steps > failingStep };
}

const bytesOf = (contents) => Object.values(contents).filter(Boolean);

describe.each(Object.keys(faults))('%s at each step in turn', (faultName) => {
  it.each(Object.keys(operations))('of %s loses no whole file and leaves no record without one', async (name) => {
    const [fault, operation] = [faults[faultName], operations[name]];
    const mustSurvive = bytesOf(before).filter((bytes) => bytesOf(operation.after).includes(bytes));

    for (let failingStep = 0; ; failingStep++) {
      const { phone, app, outcome, hasStruck } = await runWithFault(operation, fault, failingStep);
      if (outcome === 'done') expect(await app.contents()).toEqual(operation.after);
      if (outcome instanceof Error) {
        expect(outcome.message).toMatch(fault.message);
        expect(bytesOf(await app.contents())).toEqual(expect.arrayContaining(mustSurvive));
      }

      const found = bytesOf(await phone.launch().contents());
      expect(found).toEqual(expect.arrayContaining(mustSurvive));
      expect(['A', 'B', 'C', 'NEW!']).toEqual(expect.arrayContaining(found));
      expect(phone.filesOnDisk()).toHaveLength(found.length);
      if (!hasStruck) return expect([outcome, failingStep > 0]).toEqual(['done', true]);
    }
  });
});
