import type { FilesPorts } from '../ports/filesPorts';
import { fileAccess } from './files/fileAccess';
import { createFileStore } from './files/fileStore';

export const createFilesPorts = (): FilesPorts => ({ fileStore: createFileStore(), fileAccess });
