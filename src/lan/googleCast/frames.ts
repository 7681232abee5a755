import { Buffer } from 'buffer';
import { attempt } from 'es-toolkit/util/attempt';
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
const tags = { version: 1, source: 2, destination: 3, namespace: 4, payloadType: 5, payload: 6 };
const textFields = ['source', 'destination', 'namespace', 'payload'] as const;

export function encodeFrame(frame: Frame): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarintField(tags.version, 0);
  writer.writeStringField(tags.source, frame.source);
  writer.writeStringField(tags.destination, frame.destination);
  writer.writeStringField(tags.namespace, frame.namespace);
  writer.writeVarintField(tags.payloadType, 0);
  writer.writeStringField(tags.payload, frame.payload);
  const body = writer.finish();
  if (body.length > MAX_FRAME_BYTES) throw new CastError('refused', 'A Cast message may hold at most 64 KiB');
  const bytes = Buffer.alloc(LENGTH_BYTES + body.length);
  bytes.writeUInt32BE(body.length, 0);
  bytes.set(body, LENGTH_BYTES);
  return bytes;
}

function readField(tag: number, frame: Frame, reader: PbfReader) {
  const field = textFields.find((name) => tags[name] === tag);
  if (field) frame[field] = reader.readString();
}

function decodeFrame(body: Uint8Array): Frame {
  const reader = new PbfReader(body);
  const [, frame] = attempt(() =>
    reader.readFields(readField, { source: '', destination: '', namespace: '', payload: '' }),
  );
  if (!frame || reader.pos !== body.length) throw new CastError('badReply', 'The TV sent a malformed frame');
  return frame;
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
