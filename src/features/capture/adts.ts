import type { FileReading } from '../../ports/fileAccess';

const HEADER_BYTES = 7;
const SAMPLES_PER_BLOCK = 1024;
const CHUNK_BYTES = 256 * 1024;
const sampleRates = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000, 7_350,
];

interface Stretch {
  sizeBytes: number;
  durationSec: number;
}

/** What the ADTS header at this offset says of its frame, or null when there is no header. */
export function frameAt(bytes: DataView, offset: number): Stretch | null {
  if (offset + HEADER_BYTES > bytes.byteLength || (bytes.getUint16(offset) & 0xfff6) !== 0xfff0) return null;
  const sampleRate = sampleRates[(bytes.getUint8(offset + 2) >> 2) & 0xf];
  const sizeBytes = (bytes.getUint32(offset + 3) >>> 13) & 0x1fff;
  const blocks = (bytes.getUint8(offset + 6) & 0x3) + 1;
  if (!sampleRate || sizeBytes < HEADER_BYTES) return null;
  return { sizeBytes, durationSec: (blocks * SAMPLES_PER_BLOCK) / sampleRate };
}

export interface WholeFrames extends Stretch {
  /** What follows them: nothing, the start of one more frame, or bytes that are not ADTS. */
  rest: 'none' | 'cutFrame' | 'unknown';
}

/** Measures the whole frames that a file begins with. */
export async function measureAdts(file: FileReading): Promise<WholeFrames> {
  const whole = { sizeBytes: 0, durationSec: 0 };
  for (;;) {
    const chunk = await file.read(whole.sizeBytes, CHUNK_BYTES);
    const bytes = new DataView(chunk.buffer, chunk.byteOffset, chunk.byteLength);
    let offset = 0;
    let frame = frameAt(bytes, offset);
    while (frame && offset + frame.sizeBytes <= chunk.length) {
      offset += frame.sizeBytes;
      whole.durationSec += frame.durationSec;
      frame = frameAt(bytes, offset);
    }
    whole.sizeBytes += offset;
    if (whole.sizeBytes >= file.sizeBytes) return { ...whole, rest: 'none' };
    if (offset === 0) return { ...whole, rest: frame || chunk.length < HEADER_BYTES ? 'cutFrame' : 'unknown' };
  }
}
