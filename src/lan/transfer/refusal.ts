import type { TransferRefusal } from '../../shared/uploads';

const STATUSES: Record<TransferRefusal, number> = {
  badRequest: 400,
  interrupted: 400,
  codeNeeded: 401,
  wrongCode: 403,
  cancelled: 410,
  tooLarge: 413,
  lockedOut: 423,
  busy: 429,
  notSaved: 500,
  stopped: 503,
  noSpace: 507,
};

/** Thrown anywhere in a request, it becomes the answer. */
export class Refusal extends Error {
  readonly reason: TransferRefusal;
  readonly status: number;

  constructor(reason: TransferRefusal) {
    super(reason);
    this.reason = reason;
    this.status = STATUSES[reason];
  }
}
