import type { Viewfinder } from './camera';
import type { Recorder } from './recorder';

export interface CapturePorts {
  Viewfinder: Viewfinder;
  recorder: Recorder;
  /** The files that the two left behind in earlier runs, relative to the document directory. */
  findLeftovers(): Promise<string[]>;
}
