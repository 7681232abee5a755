import { range } from 'es-toolkit';
import { EncodedAudioPacketSource, EncodedPacket, FilePathTarget, Output, WavOutputFormat } from 'mediabunny';

export interface Tune {
  /** Each chord's root, in semitones above middle C. */
  roots: number[];
  noteSec: number;
  rounds: number;
}

const SAMPLE_RATE = 8000;
const MIDDLE_C_HZ = 261.63;
const ARPEGGIO = [0, 7, 12, 14, 19, 14, 12, 7];

const roundSec = ({ roots, noteSec }: Tune) => roots.length * ARPEGGIO.length * noteSec;

export const lengthOf = (tune: Tune) => roundSec(tune) * tune.rounds;

function oneRound(tune: Tune) {
  const pitches = tune.roots.flatMap((root) => ARPEGGIO.map((step) => MIDDLE_C_HZ * 2 ** ((root + step) / 12)));
  return Int16Array.from({ length: Math.round(roundSec(tune) * SAMPLE_RATE) }, (_, sample) => {
    const note = Math.floor(sample / SAMPLE_RATE / tune.noteSec);
    const sec = sample / SAMPLE_RATE - note * tune.noteSec;
    const loudness = Math.min(1, sec * 200) * (1 - sec / tune.noteSec) ** 2;
    return 6000 * loudness * Math.sin(2 * Math.PI * (pitches[note] ?? 0) * sec);
  });
}

/** Plays the tune as a music box would, into a WAV file. */
export async function writeTune(tune: Tune, file: string) {
  const output = new Output({ format: new WavOutputFormat(), target: new FilePathTarget(file) });
  const source = new EncodedAudioPacketSource('pcm-s16');
  const decoderConfig = { codec: 'pcm-s16', numberOfChannels: 1, sampleRate: SAMPLE_RATE };
  const [bytes, seconds] = [new Uint8Array(oneRound(tune).buffer), roundSec(tune)];
  output.addAudioTrack(source);
  await output.start();
  for (const round of range(tune.rounds)) {
    await source.add(new EncodedPacket(bytes, 'key', round * seconds, seconds), { decoderConfig });
  }
  await output.finalize();
}
