import { attempt, chunk } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createFrameReader, encodeFrame } from '../../../src/lan/googleCast/frames';

const seeded = { seed: 8009, numRuns: 500 };
const text = fc.string({ unit: 'binary', maxLength: 200 });
const frame = fc.record({ source: text, destination: text, namespace: text, payload: text });
const withPayload = (length) => ({ source: '', destination: '', namespace: '', payload: 'x'.repeat(length) });

it('reads back any frames, however the reads are cut', () => {
  const roundTrips = fc.property(fc.array(frame), fc.integer({ min: 1, max: 300 }), (frames, readSize) => {
    const read = createFrameReader();
    const reads = chunk(
      frames.flatMap((one) => [...encodeFrame(one)]),
      readSize,
    );
    expect(reads.flatMap((bytes) => read(Uint8Array.from(bytes)))).toEqual(frames);
  });
  fc.assert(roundTrips, seeded);
});

it('reads a damaged frame or calls it a bad reply', () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 });
  const failsCleanly = fc.property(frame, damage, (intact, changes) => {
    const bytes = encodeFrame(intact);
    for (const [index, value] of changes) bytes[index % bytes.length] = value;
    const [error] = attempt(() => createFrameReader()(bytes));
    expect(error ? error.code : 'read').toMatch(/^(read|badReply)$/);
  });
  fc.assert(failsCleanly, { ...seeded, numRuns: 2_000 });
});

it('takes a frame of exactly 64 KiB, and sends none larger', () => {
  const largest = encodeFrame(withPayload(65_522));
  expect(largest).toHaveLength(4 + 65_536);
  expect(createFrameReader()(largest)).toEqual([withPayload(65_522)]);
  expect(() => encodeFrame(withPayload(65_523))).toThrow('64 KiB');
});

it.each([[[0, 1, 0, 1]], [[255, 255, 255, 255]]])('refuses the length %j before any body arrives', (length) => {
  expect(() => createFrameReader()(Uint8Array.from(length))).toThrow('over 64 KiB');
});

it('refuses a field that claims to run past its frame', () => {
  expect(() => createFrameReader()(Uint8Array.of(0, 0, 0, 3, 0x32, 100, 65))).toThrow('malformed');
});
