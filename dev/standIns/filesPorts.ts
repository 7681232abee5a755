import type { FilesPorts } from '../../src/ports/filesPorts';
import type { Connection } from './connection';
import { createFileStore } from './files/fileStore';
import { createInbox } from './files/inbox';
import { createMediaTools } from './files/mediaTools';

export function createFilesPorts(connection: Connection): FilesPorts {
  const fileStore = createFileStore(connection);
  return {
    fileStore,
    inbox: createInbox(connection, fileStore),
    mediaTools: createMediaTools(fileStore),
    fileAccess: connection.host.files.access,
  };
}
