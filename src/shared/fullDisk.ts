/** As Android, iOS, SQLite and a browser put it. */
const FULL_DISK = /ENOSPC|no space left|enough space|out of space|disk is full|quota/i;

export const isFullDisk = (error: unknown): boolean =>
  error instanceof Error && (FULL_DISK.test(error.message) || isFullDisk(error.cause));
