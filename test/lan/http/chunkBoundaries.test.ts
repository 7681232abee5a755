import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { bodyLengthOf, respondWithText } from '../../../src/lan/http/exchange';
import { createSocketHttpListener } from '../../../src/lan/http/socketListener';
import { BLOCK_BYTES, fileBytesOf, MAX_ENVELOPE_BYTES } from '../../../src/lan/transfer/multipart';
import { createEmitter } from '../../../src/shared/emitter';

// On a phone this name is the package, not Node's module.
vi.mock('buffer', () => import('buffer/index.js'));

const boundary = '----WebKitFormBoundary7MA4YWxk';
const opening = `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="é.mp4"\r\n\r\n`;
const closing = `\r\n--${boundary}--\r\n`;
const nearBoundary = `\r\n--${boundary.slice(0, -1)}\r\r\n--`;
const envelopeBytes = Buffer.byteLength(opening + closing);
const seed = 20270107;

const multipart = (file) => Buffer.concat([Buffer.from(opening), file, Buffer.from(closing)]);
const request = (body) =>
  Buffer.concat([
    Buffer.from(
      `POST /up?a=b HTTP/1.1\r\nCONTENT-TYPE: multipart/form-data; boundary=${boundary}\r\nContent-Length:${body.length}\r\n\r\n`,
    ),
    body,
  ]);

/** Most cuts fall near either end, where the headers and the boundaries are. */
const cuts = fc.array(fc.oneof(fc.integer({ min: -80, max: 300 }), fc.nat()), { maxLength: 120, size: 'max' });
const smallFile = fc
  .array(fc.oneof(fc.uint8Array({ maxLength: 40 }), fc.constant(Buffer.from(nearBoundary))))
  .map((pieces) => Buffer.concat(pieces));
const fileAroundBlockEdge = fc
  .tuple(fc.constantFrom(0, MAX_ENVELOPE_BYTES, BLOCK_BYTES), fc.integer({ min: -3, max: 45 }), fc.nat(40))
  .map(([more, offset, shift]) =>
    Buffer.alloc(BLOCK_BYTES + more + offset - envelopeBytes + shift, nearBoundary).subarray(shift),
  );

/** The multipart parser picks its search when it is made, and on a phone finds no Buffer. */
function withoutBuffer(action) {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'Buffer');
  delete globalThis.Buffer;
  try {
    return action();
  } finally {
    Object.defineProperty(globalThis, 'Buffer', descriptor);
  }
}

/** Sends the bytes in pieces and closes. Gives the file that the route read, or null if it got no whole one. */
async function deliver(bytes, positions) {
  const { on, emit } = createEmitter();
  const ignore = () => {};
  let reading;

  async function readFile(exchange) {
    const parts = [];
    const source = fileBytesOf(exchange.body, bodyLengthOf(exchange) ?? 0, exchange.headers['content-type'] ?? '');
    for (let step = await withoutBuffer(() => source.next()); !step.done; step = await source.next())
      parts.push(step.value);
    await respondWithText(exchange, 200);
    return Buffer.concat(parts);
  }

  const connection = { on, write: async () => {}, pause: ignore, resume: ignore, end: ignore, destroy: ignore };
  const listenHttp = createSocketHttpListener({ listen: async (_, accept) => accept(connection) });
  await listenHttp({}, (exchange) => (reading = readFile(exchange)));

  const ends = positions.map((at) => (at < 0 ? Math.max(0, bytes.length + at) : at % (bytes.length + 1)));
  let start = 0;
  for (const end of [...ends.sort((a, b) => a - b), bytes.length]) {
    if (end > start) emit('data', new Uint8Array(bytes.buffer, bytes.byteOffset + start, end - start));
    if (end % 3 === 0) await new Promise(process.nextTick);
    start = end;
  }
  emit('close');
  return (await reading?.catch(ignore)) ?? null;
}

test.each([
  ['a small file', smallFile, 1000],
  ['a file that ends near the edge of a block', fileAroundBlockEdge, 100],
])('%s arrives whole however its request is cut up', async (_, files, numRuns) => {
  await fc.assert(
    fc.asyncProperty(files, cuts, async (file, positions) => {
      expect((await deliver(request(multipart(file)), positions))?.equals(file)).toBe(true);
    }),
    { seed, numRuns },
  );
});

test('a request or a body that is cut short never passes for a whole file', async () => {
  await fc.assert(
    fc.asyncProperty(smallFile, cuts, fc.integer({ min: 3, max: 200 }), async (file, positions, missing) => {
      expect(await deliver(request(multipart(file)).subarray(0, -missing), positions)).toBeNull();
      expect(await deliver(request(multipart(file).subarray(0, -missing)), positions)).toBeNull();
    }),
    { seed, numRuns: 500 },
  );
});

test('a damaged request has the same outcome however it is cut up', async () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(smallFile, cuts, damage, async (file, positions, changes) => {
      const bytes = request(multipart(file));
      for (const [at, value] of changes) bytes[at % bytes.length] = value;

      expect(await deliver(bytes, positions)).toEqual(await deliver(bytes, []));
    }),
    { seed, numRuns: 1000 },
  );
});
