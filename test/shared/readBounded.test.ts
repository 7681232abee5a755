import { describe, expect, it, vi } from 'vitest';
import { readBounded } from '../../src/shared/readBounded';

describe('readBounded', () => {
  it('gives a short body whole', async () => {
    expect(new TextDecoder().decode(await readBounded(new Response('#EXTM3U'), 100))).toBe('#EXTM3U');
  });

  it('stops an endless body at the limit', async () => {
    const cancel = vi.fn();
    const endless = new ReadableStream({ pull: (stream) => stream.enqueue(Uint8Array.of(1, 2, 3)), cancel });

    expect([...(await readBounded(new Response(endless), 7))]).toEqual([1, 2, 3, 1, 2, 3, 1]);
    expect(cancel).toHaveBeenCalledOnce();
  });

  it('gives no bytes for a reply without a body', async () => {
    expect(await readBounded(new Response(null, { status: 204 }), 100)).toHaveLength(0);
  });
});
