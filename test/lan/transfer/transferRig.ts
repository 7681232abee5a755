import fs from 'node:fs/promises';
import { uploadPage } from '../../../src/i18n/en/uploadPage';
import { palettes } from '../../../src/theme/tokens';
import { setUpServers } from '../serverRig';

export const code = '482907';

/** A running transfer server whose callbacks keep `jobs`, and a file for each that was not aborted. */
export async function startTransfer(listener, { preferredPort = 0, page, ...timeouts } = {}) {
  const rig = await setUpServers(listener, timeouts);
  const world = Object.assign(rig.world, {
    freeBytes: Infinity,
    beforeAdmit: async () => {},
    nameFor: async (name) => name,
  });
  const jobs = [];
  const callbacks = {
    async admit(offer, reservedBytes) {
      await world.beforeAdmit();
      if (offer.sizeBytes + reservedBytes > world.freeBytes) return { refusal: 'noSpace' };
      const id = String(jobs.push({ ...offer, bytesDone: 0, endings: [] }) - 1);
      return { id, uri: rig.uriOf(id) };
    },
    async progress(id, bytesDone) {
      jobs[id].bytesDone = bytesDone;
    },
    async commit(id) {
      const name = await world.nameFor(jobs[id].name);
      jobs[id].endings.push('saved');
      return { name };
    },
    async abort(id, reason) {
      await fs.rm(rig.pathOf(id), { force: true });
      jobs[id].endings.push(reason);
    },
  };
  const options = { preferredPort, code, page: { texts: uploadPage, colors: palettes, ...page } };
  const start = (changes) => rig.transferServer.start({ ...options, ...changes }, callbacks);

  return {
    ...rig,
    ...(await start()),
    world,
    jobs,
    start,
    endings: () => jobs.flatMap((job) => job.endings),
    storedFiles: () => fs.readdir(rig.folder),
    storedBytes: (index) => fs.readFile(rig.pathOf(String(index))),
  };
}
