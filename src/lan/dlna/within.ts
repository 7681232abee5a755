import { withDeadline } from '../../shared/deadline';

/** Rejects with `timeout` after `ms`. However it ends, whatever `work` still has under way is aborted. */
export async function within<Result>(
  ms: number,
  work: (signal: AbortSignal) => Promise<Result>,
  outer?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  if (outer?.aborted) abort();
  outer?.addEventListener('abort', abort);
  try {
    return await withDeadline(work(controller.signal), ms);
  } finally {
    outer?.removeEventListener('abort', abort);
    abort();
  }
}
