import type { Viewfinder } from './camera';
import type { Recorder } from './recorder';

export interface CapturePorts {
  Viewfinder: Viewfinder;
  recorder: Recorder;
  /** Where the two leave their files, relative to the document directory. Each ends in a slash. */
  captureFolders: string[];
}
