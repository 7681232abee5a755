import type { FilesPorts } from '../ports/filesPorts';

export const createFilesPorts = (): FilesPorts => ({});
