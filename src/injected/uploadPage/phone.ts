import { debounce } from 'es-toolkit/function/debounce';
import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import type { UploadProblem } from '../../shared/uploads';

const ANSWER_WITHIN_MS = 10_000;
const STALL_MS = 40_000;

type Saved = { name: string };

export class Problem extends Error {
  constructor(readonly reason: UploadProblem) {
    super(reason);
  }
}

export const reasonOf = (error: unknown) => (error instanceof Problem ? error.reason : 'unreachable');

let pass = '';

/** XMLHttpRequest, since fetch reports no upload progress. */
function call<Answer>(method: string, path: string, body: object, request = new XMLHttpRequest()) {
  return new Promise<Answer>((resolve, reject) => {
    request.open(method, path);
    request.responseType = 'json';
    request.setRequestHeader('Authorization', `Bearer ${pass}`);
    request.onloadend = () => {
      const answer = request.response as (Answer & { refusal?: UploadProblem }) | null;
      if (request.status === 200 && answer) resolve(answer);
      else reject(new Problem(answer?.refusal ?? 'unreachable'));
    };
    if (body instanceof FormData) return request.send(body);
    request.timeout = ANSWER_WITHIN_MS;
    request.setRequestHeader('Content-Type', 'application/json');
    request.send(JSON.stringify(body));
  });
}

export async function enter(code: string) {
  ({ pass } = await call<{ pass: string }>('POST', '/pass', { code }));
}

/** Asks first, since a browser shows no answer that comes while it is still sending. */
export async function send(file: File, signal: AbortSignal, onProgress: (share: number) => void) {
  const offer = { name: file.name, mime: file.type, sizeBytes: file.size };
  const { ticket } = await call<{ ticket: string }>('POST', '/uploads', offer);
  const path = `/uploads/${ticket}`;
  const request = new XMLHttpRequest();
  // The phone answers with how the upload really ended, which may be that it was saved after all.
  const giveUp = once(() =>
    call<Saved>('DELETE', path, { reason: signal.aborted ? 'cancelled' : 'interrupted' }).finally(() =>
      request.abort(),
    ),
  );
  if (signal.aborted) return giveUp();

  // A phone that has left the Wi-Fi closes nothing, and the browser would wait for many minutes.
  const expectProgress = debounce(() => request.abort(), STALL_MS);
  signal.onabort = () => giveUp().catch(noop);
  request.upload.onprogress = ({ loaded, total }) => {
    expectProgress();
    onProgress(loaded / total);
  };
  const form = new FormData();
  form.append('file', file, 'file');
  expectProgress();
  return call<Saved>('POST', path, form, request).catch(giveUp).finally(expectProgress.cancel);
}
