import { Buffer } from 'buffer';
import { PbfReader, PbfWriter } from 'pbf';
import { CastError } from '../../shared/castError';

/** The protobuf `CastMessage`. Only device authentication uses a binary payload, which reads as empty text. */
export interface Frame {
  source: string;
  destination: string;
  namespace: string;
  payload: string;
}

const MAX_FRAME_BYTES = 65_536;
const LENGTH_BYTES = 4;
const VERSION_TAG = 1;
const PAYLOAD_TYPE_TAG = 5;
const textFields = new Map<number, keyof Frame>([
  [2, 'source'],
  [3, 'destination'],
  [4, 'namespace'],
  [6, 'payload'],
]);

export function encodeFrame(frame: Frame): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarintField(VERSION_TAG, 0);
  writer.writeVarintField(PAYLOAD_TYPE_TAG, 0);
  textFields.forEach((field, tag) => writer.writeStringField(tag, frame[field]));
  const body = writer.finish();
  if (body.length > MAX_FRAME_BYTES) throw new CastError('refused', 'A Cast message may hold at most 64 KiB');
  const bytes = Buffer.alloc(LENGTH_BYTES + body.length);
  bytes.writeUInt32BE(body.length, 0);
  bytes.set(body, LENGTH_BYTES);
  return bytes;
}

function readField(tag: number, frame: Frame, reader: PbfReader) {
  const field = textFields.get(tag);
  if (field) frame[field] = reader.readString();
}

function decodeFrame(body: Uint8Array): Frame {
  try {
    return new PbfReader(body).readFields(readField, { source: '', destination: '', namespace: '', payload: '' });
  } catch {
    throw new CastError('badReply', 'The TV sent a malformed frame');
  }
}

/** Takes reads however they split or join frames. An oversized frame is refused by its length, before its body. */
export function createFrameReader(): (chunk: Uint8Array) => Frame[] {
  let unread = Buffer.alloc(0);
  return (chunk) => {
    unread = Buffer.concat([unread, Buffer.from(chunk)]);
    const frames: Frame[] = [];
    while (unread.length >= LENGTH_BYTES) {
      const length = unread.readUInt32BE(0);
      if (length > MAX_FRAME_BYTES) throw new CastError('badReply', 'The TV sent a frame over 64 KiB');
      const end = LENGTH_BYTES + length;
      if (unread.length < end) break;
      frames.push(decodeFrame(unread.slice(LENGTH_BYTES, end)));
      unread = unread.slice(end);
    }
    return frames;
  };
}
