import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
} from 'mediabunny';
import sharp from 'sharp';
import type { Facing } from '../../src/ports/camera';
import { drawing, PAN_SEC, panAt, sceneFacing, VIEW_WIDTH } from './scenery';

const PHOTO_SCALE = 2;

/** Which way the camera looks, and how long it has been panning. */
export interface Aim {
  facing: Facing;
  atSec: number;
}

export function photograph({ facing, atSec }: Aim) {
  const left = Math.round((drawing.width - VIEW_WIDTH) * panAt(atSec) * PHOTO_SCALE);
  return sharp(Buffer.from(sceneFacing(facing)), { density: 72 * PHOTO_SCALE })
    .extract({ left, top: 0, width: VIEW_WIDTH * PHOTO_SCALE, height: drawing.height * PHOTO_SCALE })
    .jpeg({ quality: 90 })
    .toBuffer({ resolveWithObject: true });
}

async function readPan(facing: Facing) {
  const source = new BufferSource(await readFile(path.join(__dirname, `media/${facing}.mp4`)));
  const track = await new Input({ source, formats: [MP4] }).getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error(`${facing}.mp4 holds no video`);
  const frames: EncodedPacket[] = [];
  for await (const frame of new EncodedPacketSink(track).packets()) frames.push(frame);
  return { frames, decoderConfig };
}

/** An mp4 of any length, made by repeating the frames of one pan that is encoded already. */
export async function film({ facing, atSec }: Aim, durationSec: number): Promise<Uint8Array> {
  const { frames, decoderConfig } = await readPan(facing);
  const first = frames.findLastIndex(({ type, timestamp }) => type === 'key' && timestamp <= atSec % PAN_SEC);
  const video = new EncodedVideoPacketSource('avc');
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  output.addVideoTrack(video);
  await output.start();
  for (let index = first, timestamp = 0; timestamp <= durationSec; index++) {
    const frame = frames[index % frames.length] as EncodedPacket;
    await video.add(frame.clone({ timestamp }), { decoderConfig });
    timestamp += frame.duration;
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer as ArrayBuffer);
}
