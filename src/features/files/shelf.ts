import type { FileStore } from '../../ports/fileStore';
import type { Catalogue } from './catalogue';

/** Whole files, named by their id. */
export const KEPT = 'kept/';
/** Files that are still being written. */
export const PARTIAL = 'partial/';

/** What every change to My Documents works on. */
export interface Shelf extends Catalogue {
  fileStore: FileStore;
  newId(): string;
}
