export interface FileReading {
  readonly sizeBytes: number;
  /** Gives fewer bytes only at the end of the file. Calls on one reading never overlap. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriting {
  /** Rejects unless every byte was written. Calls never overlap. */
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** A local file's bytes, a part at a time. */
export interface FileAccess {
  /** Rejects when the URI is not a readable file. */
  openForReading(uri: string): Promise<FileReading>;
  /** Creates the file, or empties it. Its folder must exist. */
  openForWriting(uri: string): Promise<FileWriting>;
}
