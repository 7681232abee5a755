import { noop } from 'es-toolkit/function/noop';
import type { FileAccess } from '../../ports/fileAccess';
import type { UploadCallbacks } from '../../ports/transferServer';
import { isFullDisk } from '../../shared/fullDisk';
import type { UploadFailure } from '../../shared/uploads';
import { bodyLengthOf, type Exchange } from '../http/exchange';
import { fileBytesOf, MAX_ENVELOPE_BYTES } from './multipart';

const PROGRESS_EVERY_MS = 200;

export interface UploadSetting {
  fileAccess: FileAccess;
  callbacks: UploadCallbacks;
  /** An upload that sends nothing for this long is given up. */
  stallMs: number;
}

export type UploadOutcome = { name: string } | { failure: UploadFailure };

export interface Upload {
  /** Settles once the file has been saved or removed. Never rejects. */
  outcome: Promise<UploadOutcome>;
  bytesToCome(): number;
  /** Only the first call, and only if the upload has not been ended, has any effect. */
  receive(exchange: Exchange): void;
  /** Too late once the last byte is in: a whole file is always kept. */
  end(reason: UploadFailure): void;
}

/** An admitted file, from the wait for its bytes to its commit or abort. */
export function startUpload(
  { id, uri, sizeBytes }: { id: string; uri: string; sizeBytes: number },
  { fileAccess, callbacks, stallMs }: UploadSetting,
): Upload {
  let receive: (exchange: Exchange | null) => void = noop;
  const arrival = new Promise<Exchange | null>((resolve) => (receive = resolve));
  let failure: UploadFailure | undefined;
  let hangUp = noop;
  let bytesDone = 0;
  let heardAt = Date.now();
  let reportedAt = 0;
  const watchdog = setInterval(() => Date.now() - heardAt > stallMs && end('interrupted'), stallMs / 4);

  function end(reason: UploadFailure) {
    failure ??= reason;
    receive(null);
    hangUp();
  }

  function blameStorage(error: unknown): never {
    failure ??= isFullDisk(error) ? 'noSpace' : 'notSaved';
    throw error;
  }

  async function* watched(body: Exchange['body']) {
    for await (const chunk of body) {
      heardAt = Date.now();
      yield chunk;
    }
  }

  function reportProgress() {
    if (Date.now() - reportedAt < PROGRESS_EVERY_MS) return;
    reportedAt = Date.now();
    callbacks.progress(id, bytesDone).catch(noop);
  }

  async function store(exchange: Exchange | null) {
    if (!exchange || failure) throw new Error('The upload ended before it began');
    const bodyLength = bodyLengthOf(exchange) ?? 0;
    if (bodyLength <= sizeBytes || bodyLength > sizeBytes + MAX_ENVELOPE_BYTES) {
      throw new Error('The body does not fit the size that was announced');
    }
    hangUp = exchange.hangUp;
    const file = await fileAccess.openForWriting(uri).catch(blameStorage);
    try {
      for await (const bytes of fileBytesOf(
        watched(exchange.body),
        bodyLength,
        exchange.headers['content-type'] ?? '',
      )) {
        if (bytesDone + bytes.length > sizeBytes) throw new Error('The file is longer than announced');
        await file.append(bytes).catch(blameStorage);
        bytesDone += bytes.length;
        reportProgress();
      }
      if (bytesDone < sizeBytes) throw new Error('The file is shorter than announced');
    } finally {
      hangUp = noop;
      await file.close().catch(blameStorage);
    }
  }

  async function run(): Promise<UploadOutcome> {
    try {
      await arrival.then(store).finally(() => clearInterval(watchdog));
      const { name } = await callbacks.commit(id).catch(blameStorage);
      return { name };
    } catch {
      failure ??= 'interrupted';
      await callbacks.abort(id, failure).catch(noop);
      return { failure };
    }
  }

  return { outcome: run(), bytesToCome: () => sizeBytes - bytesDone, receive, end };
}
