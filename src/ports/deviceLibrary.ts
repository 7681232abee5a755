import type { Emits } from './events';

export type LibraryKind = 'video' | 'audio' | 'photo';

export interface LibraryItem {
  id: string;
  /** With its extension. Empty when the system has none for it. */
  name: string;
  durationSec: number | null;
  /** Milliseconds since 1970. */
  createdAt: number | null;
  /** For expo-image, which draws a photo or a video's frame at the size that it needs. */
  pictureUri: string | null;
}

/** The photos, videos and music that the system keeps. Ask for the permission first. */
export interface DeviceLibrary extends Emits<{ changed: [] }> {
  /** False on iOS, which keeps its music from other apps. */
  readonly hasMusic: boolean;
  /** Newest first. Fewer than `limit` means that there are no more. */
  list(kind: LibraryKind, offset: number, limit: number): Promise<LibraryItem[]>;
  /** Whether `locate` will have to download it. */
  isInCloud(id: string): Promise<boolean>;
  /** A file that the players and the stream server can open. Rejects when the item is gone. */
  locate(id: string): Promise<{ uri: string; name: string }>;
  /** Opens the system's picker over a library that is shared in part. */
  chooseShared(): Promise<void>;
}
