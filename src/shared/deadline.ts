import pTimeout from 'p-timeout';
import { CastError } from './castError';

/** Stops the wait, not the work. */
export function withDeadline<Result>(work: Promise<Result>, milliseconds: number): Promise<Result> {
  return pTimeout(work, { milliseconds, message: new CastError('timeout', 'The TV did not answer in time') });
}
