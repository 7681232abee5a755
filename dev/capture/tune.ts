const NOTE_SEC = 0.5;
/** In semitones above middle C. Null is a rest. */
const notes = [0, 4, 7, 9, 7, null, 4, 2, 4, 7, 12, 9, 7, 2, 0, null];

/** The stand-in microphone hears a music box that repeats after this time. */
export const TUNE_SEC = notes.length * NOTE_SEC;

/** The pitch in hertz, and the loudness from 0 to 1. */
export function soundAt(seconds: number) {
  const index = Math.floor(seconds / NOTE_SEC) % notes.length;
  const note = notes[index] ?? null;
  if (note === null) return { pitch: 0, loudness: 0 };
  const progress = (seconds % NOTE_SEC) / NOTE_SEC;
  const strike = 0.1 + 0.12 * ((index * 3) % 5);
  return { pitch: 261.63 * 2 ** (note / 12), loudness: strike * Math.min(1, progress * 50) * (1 - progress) ** 1.5 };
}
