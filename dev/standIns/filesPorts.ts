import type { FilesPorts } from '../../src/ports/filesPorts';
import type { Connection } from './connection';
import { createFileStore } from './files/fileStore';

export function createFilesPorts(connection: Connection): FilesPorts {
  return { fileStore: createFileStore(connection), fileAccess: connection.host.files.access };
}
