import type { UploadFailure, UploadPageTexts } from '../shared/uploads';
import type { Emits } from './events';

export interface UploadOffer {
  /** Exactly as the computer sent it, so it may hold a path or markup. Repair it before use. */
  name: string;
  /** The browser's guess, or ''. */
  mime: string;
  /** At most 4 GB. An upload of any other length is aborted. */
  sizeBytes: number;
}

/** Each admitted upload ends in one `commit` that resolves, or in one `abort`. Its file is closed before either. */
export interface UploadCallbacks {
  /**
   * Called one at a time, before any of the file is sent. `reservedBytes` is what running uploads have yet to write.
   * Answer with an id for the other callbacks, and a temporary URI to write to.
   */
  admit(offer: UploadOffer, reservedBytes: number): Promise<{ id: string; uri: string } | { refusal: 'noSpace' }>;
  /** At most five times a second. The upload does not wait for it. */
  progress(id: string, bytesDone: number): Promise<void>;
  /** The file is whole. Answer with the name that it was saved under. A rejection leads to `abort`. */
  commit(id: string): Promise<{ name: string }>;
  /** Remove the temporary file, which may not exist yet. */
  abort(id: string, reason: UploadFailure): Promise<void>;
}

export type UploadPageColors = Record<
  | 'canvas'
  | 'card'
  | 'well'
  | 'ink'
  | 'inkMuted'
  | 'line'
  | 'accent'
  | 'onAccent'
  | 'accentSoft'
  | 'good'
  | 'danger'
  | 'dangerSoft',
  string
>;

export interface UploadPageLook {
  texts: UploadPageTexts;
  colors: { light: UploadPageColors; dark: UploadPageColors };
  /** Local TrueType files. Without them the page uses the computer's own typeface. */
  fontUris?: { regular: string; bold: string };
}

export interface TransferOptions {
  /** When it is taken, or is one that browsers refuse, another is used. */
  preferredPort: number;
  /** Six digits. */
  code: string;
  page: UploadPageLook;
}

/** `lockedOut` fires at the tenth wrong code. No code is accepted after it, but computers already let in carry on. */
export interface TransferServer extends Emits<{ lockedOut: [] }> {
  /** Stops an earlier run first. Rejects with the `CastError` `noWifi` when there is none. */
  start(options: TransferOptions, callbacks: UploadCallbacks): Promise<{ url: string }>;
  /** Resolves once every running upload has been aborted, or saved if it was already whole. */
  stop(): Promise<void>;
}
