export type LoadFailure = 'unreachable' | 'httpStatus' | 'notMedia' | 'cancelled';

export class LoadError extends Error {
  constructor(
    readonly reason: LoadFailure,
    readonly status?: number,
  ) {
    super(`The TV could not load the link: ${reason}${status ? ` ${status}` : ''}`);
  }
}

export interface DownloadOptions {
  requestHeaders?: Record<string, string>;
  signal: AbortSignal;
}

export interface Download {
  /** After redirects. */
  url: string;
  headers: Record<string, string>;
  bytes: Buffer;
  totalBytes: number | null;
  acceptsRanges: boolean;
}

async function readAtMost(response: Response, limit: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const reader = response.body?.getReader();
  for (let length = 0; reader && length < limit;) {
    const { done, value } = await reader.read();
    if (done) break;
    chunks.push(value);
    length += value.length;
  }
  await reader?.cancel();
  return Buffer.concat(chunks).subarray(0, limit);
}

/** Asks for part of a URL as a TV does: by range, with no cookies and no Referer. */
export async function download(
  url: string,
  start: number,
  length: number,
  options: DownloadOptions,
): Promise<Download> {
  try {
    const response = await fetch(url, {
      headers: { ...options.requestHeaders, range: `bytes=${start}-${start + length - 1}` },
      signal: options.signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new LoadError('httpStatus', response.status);
    }
    const headers = Object.fromEntries(response.headers);
    const acceptsRanges = response.status === 206;
    const skipped = acceptsRanges ? 0 : start;
    const bytes = (await readAtMost(response, skipped + length)).subarray(skipped);
    const total = acceptsRanges ? headers['content-range']?.split('/')[1] : headers['content-length'];
    return { url: response.url, headers, bytes, totalBytes: Number(total) || null, acceptsRanges };
  } catch (error) {
    if (error instanceof LoadError) throw error;
    throw new LoadError(options.signal.aborted ? 'cancelled' : 'unreachable');
  }
}
