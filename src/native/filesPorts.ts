import type { FilesPorts } from '../ports/filesPorts';
import { fileAccess } from './fileAccess';
import { createFileStore } from './files/fileStore';
import { inbox } from './files/inbox';
import { mediaTools } from './files/mediaTools';

export const createFilesPorts = (): FilesPorts => ({ fileStore: createFileStore(), fileAccess, inbox, mediaTools });
