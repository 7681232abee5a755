import { make as createParser } from 'multipasta';
import type { Chunks } from '../http/exchange';

/** The most that boundaries and part headers may add to a file. */
export const MAX_ENVELOPE_BYTES = 16 * 1024;
export const BLOCK_BYTES = 512 * 1024;

/**
 * Regroups a body so that the disk gets few, large writes. The last block is never tiny, since the parser misreads a
 * closing boundary that arrives in two pieces.
 */
export async function* inBlocks(body: Chunks, bodyLength: number) {
  let bytesLeft = bodyLength;
  const newBlock = () => new Uint8Array(bytesLeft < BLOCK_BYTES + MAX_ENVELOPE_BYTES ? bytesLeft : BLOCK_BYTES);
  let block = newBlock();
  let filled = 0;

  for await (const chunk of body) {
    for (let offset = 0; offset < chunk.length && bytesLeft > 0;) {
      const part = chunk.subarray(offset, offset + block.length - filled);
      block.set(part, filled);
      offset += part.length;
      filled += part.length;
      if (filled < block.length) continue;
      yield block;
      bytesLeft -= filled;
      block = newBlock();
      filled = 0;
    }
  }
}

/** The bytes of the one file in a multipart body. Throws when the body is anything else, or is cut short. */
export async function* fileBytesOf(body: Chunks, bodyLength: number, contentType: string) {
  const parsed: Uint8Array[] = [];
  let fault: string | undefined;
  let hasFileEnded = false;
  let hasBodyEnded = false;
  const parser = createParser({
    headers: { 'content-type': contentType },
    maxParts: 1,
    onFile: () => (bytes) => {
      if (bytes) parsed.push(bytes);
      else hasFileEnded = true;
    },
    onField: () => (fault = 'NotAFile'),
    onError: (error) => (fault = error._tag),
    onDone: () => (hasBodyEnded = true),
  });

  for await (const block of inBlocks(body, bodyLength)) {
    parser.write(block);
    if (fault) throw new Error(`The multipart body is malformed: ${fault}`);
    yield* parsed.splice(0);
  }
  if (!hasFileEnded || !hasBodyEnded) throw new Error('The multipart body holds no whole file');
}
