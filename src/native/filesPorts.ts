import type { FilesPorts } from '../ports/filesPorts';
import { fileAccess } from './files/fileAccess';
import { createFileStore } from './files/fileStore';
import { mediaTools } from './files/mediaTools';

export const createFilesPorts = (): FilesPorts => ({ fileStore: createFileStore(), fileAccess, mediaTools });
