import { z } from 'zod';

export const mediaFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Relative to the document directory. It never changes, so a rename or a move disturbs no player. */
  path: z.string(),
  kind: z.enum(['video', 'audio', 'photo', 'memo', 'other']),
  mimeType: z.string(),
  sizeBytes: z.number(),
  durationSec: z.number().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  folderId: z.string().nullable(),
  source: z.enum(['camera', 'recorder', 'import', 'wifi', 'library']),
  createdAt: z.string(),
});

export const folderSchema = z.object({
  id: z.string(),
  name: z.string(),
  parentId: z.string().nullable(),
  createdAt: z.string(),
});

export type MediaFile = z.infer<typeof mediaFileSchema>;
export type Folder = z.infer<typeof folderSchema>;
export type FileKind = MediaFile['kind'];

/** What a folder holds. */
export type Entry = MediaFile | Folder;

/** Null is My Documents itself. */
export type FolderId = string | null;

export const isFile = (entry: Entry): entry is MediaFile => 'path' in entry;

export const parentOf = (entry: Entry): FolderId => (isFile(entry) ? entry.folderId : entry.parentId);
