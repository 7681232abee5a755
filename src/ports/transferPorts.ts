import type { StreamServer } from './streamServer';
import type { TransferServer, UploadPageLook } from './transferServer';

export interface TransferPorts {
  streamServer: StreamServer;
  transferServer: TransferServer;
  /** The app's typeface, as files that the transfer server can read. */
  findFontFiles(): Promise<UploadPageLook['fontUris']>;
  /** Fit for secrets. */
  randomBytes(count: number): Uint8Array;
}
