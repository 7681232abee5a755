export const MAX_UPLOAD_BYTES = 4 * 1024 ** 3;

/** Why an admitted upload was not saved. `interrupted` covers a broken, stalled or malformed one. */
export type UploadFailure = 'cancelled' | 'interrupted' | 'stopped' | 'noSpace' | 'notSaved';

/** What the phone can answer instead of doing as the upload page asks. */
export type TransferRefusal =
  UploadFailure | 'tooLarge' | 'busy' | 'wrongCode' | 'lockedOut' | 'codeNeeded' | 'badRequest';

/** The refusals, and what the page finds out by itself. */
export type UploadProblem = TransferRefusal | 'unreachable' | 'shortCode' | 'unreadable';

type PlainText =
  | 'appName'
  | 'title'
  | 'privacy'
  | 'codeHeading'
  | 'codeHint'
  | 'codeLabel'
  | 'connect'
  | 'dropHeading'
  | 'dropHint'
  | 'choose'
  | 'uploads'
  | 'waiting'
  | 'saving'
  | 'saved'
  | 'cancel'
  | 'retry';

export interface UploadPageTexts extends Record<PlainText, string> {
  /** A language tag, such as "en". */
  language: string;
  /** With {{done}} and {{total}}. */
  progress: string;
  /** With {{done}} and {{total}}. */
  summary: string;
  /** With {{name}}. */
  savedAs: string;
  problems: Record<UploadProblem, string>;
}
