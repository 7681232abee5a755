import { closeSync, openSync, readFileSync, writeSync } from 'node:fs';
import path from 'node:path';
import { once } from 'es-toolkit';
import { frameAt } from '../../src/features/capture/adts';
import type { RecordingListener } from '../../src/ports/recorder';
import { soundAt } from './tune';

const TICK_MS = 100;

/** Writes real ADTS frames to a file as time passes, as a phone's recorder does. */
export function recordTune(file: string, onProgress: RecordingListener['onProgress']) {
  const tune = readFileSync(path.join(__dirname, 'media/tune.aac'));
  const frames = new DataView(tune.buffer, tune.byteOffset, tune.length);
  const descriptor = openSync(file, 'w');
  let [offset, writtenSec, heardSec] = [0, 0, 0];
  let heardUntil: number | null = Date.now();

  function hear(seconds: number) {
    heardSec += seconds;
    for (let frame; writtenSec < heardSec && (frame = frameAt(frames, offset)); writtenSec += frame.durationSec) {
      writeSync(descriptor, tune, offset, frame.sizeBytes);
      offset = (offset + frame.sizeBytes) % tune.length;
    }
    onProgress(heardSec, 20 * Math.log10(soundAt(heardSec).loudness));
  }

  function catchUp() {
    if (heardUntil === null) return;
    const seconds = (Date.now() - heardUntil) / 1000;
    heardUntil = Date.now();
    hear(seconds);
  }

  const ticking = setInterval(catchUp, TICK_MS);
  return {
    /** Records this much at once. */
    skipAhead(seconds: number) {
      for (let ms = 0; ms < seconds * 1000; ms += TICK_MS) hear(TICK_MS / 1000);
    },
    setPaused(isPaused: boolean) {
      catchUp();
      heardUntil = isPaused ? null : Date.now();
    },
    stop: once(() => {
      clearInterval(ticking);
      catchUp();
      closeSync(descriptor);
    }),
  };
}
