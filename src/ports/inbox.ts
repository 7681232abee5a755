/** A file that belongs to another app. */
export interface IncomingFile {
  /** The same whenever the same file is handed over. */
  link: string;
  name: string;
  mimeType: string | null;
  sizeBytes: number | null;
  /** Missing when the system has copied the file into the app already, to `link`. */
  writeTo?(uri: string): Promise<void>;
  /** Removes any copy that the system made for the handover. */
  release(): Promise<void>;
}

/** The ways that files arrive from elsewhere on the phone. */
export interface Inbox {
  /** Opens the system's document picker. Empty when it is cancelled. */
  pick(): Promise<IncomingFile[]>;
  /** What the app was started to open. */
  launchFiles(): Promise<IncomingFile[]>;
  /** For files that are opened while the app is running. */
  onOpened(listener: (file: IncomingFile) => void): void;
}
