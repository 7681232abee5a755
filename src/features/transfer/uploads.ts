import { createStore } from 'zustand/vanilla';
import type { UploadCallbacks, UploadOffer } from '../../ports/transferServer';
import type { Documents, PendingFile } from '../files/documents';
import { asFileError } from '../files/fileError';
import { typeOf } from '../files/kinds';
import { repairName } from '../files/names';
import { isReceiving, secondsLeft, type StopCause, type TransferJob } from './job';

export interface UploadsNeeds {
  documents: Pick<Documents, 'beginSave'>;
  newId(): string;
}

function newJob(id: string, { name, mime, sizeBytes }: UploadOffer): TransferJob {
  const fileName = repairName(name);
  const progress = { bytesTotal: sizeBytes, bytesDone: 0, secondsLeft: null, failure: null, folderId: null };
  return { id, fileName, kind: typeOf(fileName, mime).kind, ...progress, state: 'receiving' };
}

/** Saves what the transfer server receives into Imported, and keeps a job for each upload, the newest first. */
export function createUploads({ documents, newId }: UploadsNeeds, stopCause: () => StopCause) {
  const jobs = createStore<TransferJob[]>(() => []);
  const running = new Map<string, { offer: UploadOffer; pending: PendingFile; startedAt: number }>();

  const update = (id: string, changes: Partial<TransferJob>) =>
    jobs.setState((all) => all.map((job) => (job.id === id ? { ...job, ...changes } : job)), true);

  const callbacks: UploadCallbacks = {
    async admit(offer, reservedBytes) {
      const id = newId();
      jobs.setState((all) => [newJob(id, offer), ...all], true);
      try {
        const pending = await documents.beginSave(offer.sizeBytes, reservedBytes);
        running.set(id, { offer, pending, startedAt: Date.now() });
        return { id, uri: pending.uri };
      } catch (error) {
        const isFull = asFileError(error).problem === 'noSpace';
        update(id, { state: 'failed', failure: isFull ? 'noSpace' : 'notSaved' });
        if (isFull) return { refusal: 'noSpace' };
        throw error;
      }
    },

    async progress(id, bytesDone) {
      const upload = running.get(id);
      if (!upload) return;
      const elapsedMs = Date.now() - upload.startedAt;
      update(id, { bytesDone, secondsLeft: secondsLeft(bytesDone, upload.offer.sizeBytes, elapsedMs) });
    },

    async commit(id) {
      const upload = running.get(id);
      if (!upload) throw new Error(`Upload ${id} is not running`);
      const { name, mime, sizeBytes } = upload.offer;
      const file = await upload.pending.commit({ name, mimeType: mime, source: 'wifi' });
      running.delete(id);
      update(id, { state: 'done', fileName: file.name, folderId: file.folderId, bytesDone: sizeBytes });
      return { name: file.name };
    },

    async abort(id, reason) {
      const failure = reason === 'stopped' ? stopCause() : reason;
      await running.get(id)?.pending.discard();
      running.delete(id);
      update(id, { state: 'failed', failure });
    },
  };

  return { jobs, callbacks, clearFinished: () => jobs.setState((all) => all.filter(isReceiving), true) };
}
