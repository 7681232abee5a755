import type { FileAccess } from './fileAccess';
import type { FileStore } from './fileStore';

export interface FilesPorts {
  fileStore: FileStore;
  fileAccess: FileAccess;
}
