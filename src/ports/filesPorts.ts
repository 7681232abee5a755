import type { FileAccess } from './fileAccess';
import type { FileStore } from './fileStore';
import type { Inbox } from './inbox';
import type { MediaTools } from './mediaTools';

export interface FilesPorts {
  fileStore: FileStore;
  fileAccess: FileAccess;
  inbox: Inbox;
  mediaTools: MediaTools;
}
