import type { FileAccess } from './fileAccess';
import type { FileStore } from './fileStore';
import type { MediaTools } from './mediaTools';

export interface FilesPorts {
  fileStore: FileStore;
  fileAccess: FileAccess;
  mediaTools: MediaTools;
}
