/** The phone's storage. Every URI here is one that `FileAccess` opens, and a folder's ends in a slash. */
export interface FileStore {
  /** Kept until the app is removed. It may be another at the next launch, so store only paths relative to it. */
  documentsUri: string;
  /** The phone may empty it at any time. */
  cacheUri: string;
  /** What to give an image, video or audio player for this file. */
  playableUri(uri: string): string;
  /** With its parents. It may exist already. */
  makeFolder(uri: string): Promise<void>;
  /** The names of what a folder holds. */
  list(folderUri: string): Promise<string[]>;
  /** Null when there is no such file. */
  sizeOf(uri: string): Promise<number | null>;
  /** Replaces what is at `toUri`, whose folder must exist. */
  move(fromUri: string, toUri: string): Promise<void>;
  /** As `move`, and also takes a file that another app has handed over. */
  copy(fromUri: string, toUri: string): Promise<void>;
  /** A file, or a folder with all it holds. It need not exist. */
  remove(uri: string): Promise<void>;
  freeBytes(): Promise<number>;
}
