import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { subMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import mime from 'mime';
import { KEPT } from '../../../src/features/files/shelf';

const sorts = [
  { kind: 'video', extension: 'mp4', sizeBytes: 240e6, durationSec: 600 },
  { kind: 'audio', extension: 'flac', sizeBytes: 60e6, durationSec: 240 },
  { kind: 'photo', extension: 'jpg', sizeBytes: 20e6, durationSec: null },
  { kind: 'memo', extension: 'aac', sizeBytes: 9e6, durationSec: 540 },
  { kind: 'other', extension: 'pdf', sizeBytes: 1e6, durationSec: null },
];

/** Records for `app.seed`, of each kind in turn. The files behind them are empty, so they can be listed but not played. */
export function manyFiles({ dataFolder }, count) {
  const documents = path.join(dataFolder, 'documents');
  mkdirSync(path.join(documents, KEPT), { recursive: true });
  return range(count).map((index) => {
    const { extension, ...sort } = sorts[index % sorts.length];
    const file = {
      ...sort,
      id: `file-${index}`,
      name: `Evening ${(index * 7919) % count}.${extension}`,
      path: `${KEPT}import_file-${index}.${extension}`,
      mimeType: mime.getType(extension),
      width: null,
      height: null,
      folderId: null,
      source: 'import',
      createdAt: subMinutes(Date.now(), (index * 104729) % count).toISOString(),
    };
    writeFileSync(path.join(documents, file.path), '');
    return file;
  });
}
