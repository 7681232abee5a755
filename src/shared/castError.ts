export type CastErrorCode =
  /** The phone may not search this network. */
  | 'scanBlocked'
  | 'noWifi'
  /** The TV took the request and did not answer in time. */
  | 'timeout'
  /** No connection to the TV could be made, or it broke. */
  | 'unreachable'
  | 'refused'
  /** The TV's answer was malformed or too large. */
  | 'badReply'
  /** Someone at the TV said no. */
  | 'notAllowed'
  | 'unsupportedFormat'
  /** The TV could not fetch the link. */
  | 'mediaUnreachable'
  /** The TV gave up, and did not say why. */
  | 'playbackFailed'
  | 'neverStarted'
  /** The TV plays from the start, having refused the saved position. */
  | 'resumeRefused'
  /** A local file could not be opened or served. */
  | 'fileUnavailable';

export class CastError extends Error {
  override readonly name = 'CastError';
  readonly code: CastErrorCode;

  constructor(code: CastErrorCode, detail: string = code) {
    super(detail);
    this.code = code;
  }
}

export function castErrorCode(error: unknown, otherwise: CastErrorCode = 'unreachable'): CastErrorCode {
  return error instanceof CastError ? error.code : otherwise;
}
