export interface RecordingListener {
  /** About ten times a second, unless paused. The loudest level is 0 dB. */
  onProgress(elapsedSec: number, levelDb: number): void;
  /** A call or a fault took the microphone. The recording still has to be stopped. */
  onInterrupted(): void;
}

export interface Recording {
  /** AAC in ADTS frames, which grows as it is recorded. Relative to the document directory. */
  readonly path: string;
  setPaused(isPaused: boolean): Promise<void>;
  stop(): Promise<void>;
}

export interface Recorder {
  start(listener: RecordingListener): Promise<Recording>;
}
