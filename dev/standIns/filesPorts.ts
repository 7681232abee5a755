import type { FilesPorts } from '../../src/ports/filesPorts';
import type { Connection } from './connection';

export const createFilesPorts = (_connection: Connection): FilesPorts => ({});
