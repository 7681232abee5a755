import type { UploadFailure } from '../../shared/uploads';
import type { FileKind, FolderId } from '../files/records';

/** Sooner than this, the rate says more about buffers than about the Wi-Fi. */
const RATE_SETTLES_MS = 1_000;

export type StopCause = 'stopped' | 'locked' | 'wifiLost';

export interface TransferJob {
  id: string;
  fileName: string;
  kind: FileKind;
  bytesTotal: number;
  bytesDone: number;
  state: 'receiving' | 'done' | 'failed';
  secondsLeft: number | null;
  failure: UploadFailure | StopCause | null;
  /** Where it was saved. */
  folderId: FolderId;
}

export const isReceiving = ({ state }: TransferJob) => state === 'receiving';

export function secondsLeft(bytesDone: number, bytesTotal: number, elapsedMs: number): number | null {
  if (bytesDone === 0 || elapsedMs < RATE_SETTLES_MS) return null;
  return Math.ceil(((bytesTotal - bytesDone) * elapsedMs) / bytesDone / 1000);
}
