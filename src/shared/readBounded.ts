/** The start of a body: at most `maxBytes`. The rest is never downloaded. `enough` ends the wait for more. */
export async function readBounded(response: Response, maxBytes: number, enough?: AbortSignal): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  if (!reader) return new Uint8Array();
  // Not awaited: cancelling a cloned body settles only once its twin has been read too.
  const cancel = () => void reader.cancel().catch(() => undefined);
  enough?.addEventListener('abort', cancel);

  const chunks: Uint8Array[] = [];
  let length = 0;
  try {
    while (length < maxBytes) {
      const { done, value } = await reader.read();
      if (done) break;
      const chunk = value.subarray(0, maxBytes - length);
      chunks.push(chunk);
      length += chunk.length;
    }
  } finally {
    enough?.removeEventListener('abort', cancel);
    cancel();
  }

  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
