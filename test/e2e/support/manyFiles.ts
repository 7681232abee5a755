import { range } from 'es-toolkit';
import { pickable, stockDocuments } from './myDocuments';

const sorts = [
  { kind: 'video', extension: 'mp4', sizeBytes: 240e6, durationSec: 600 },
  { kind: 'audio', extension: 'flac', sizeBytes: 60e6, durationSec: 240 },
  { kind: 'photo', extension: 'jpg', sizeBytes: 20e6, durationSec: null },
  { kind: 'memo', extension: 'aac', sizeBytes: 9e6, durationSec: 540 },
  { kind: 'other', extension: 'pdf', sizeBytes: 1e6, durationSec: null },
];

/** Fills My Documents with each kind in turn. The files hold no media, so they can be listed but not played. */
export function stockManyFiles(world, count) {
  const files = range(count).map((index) => {
    const { extension, ...sort } = sorts[index % sorts.length];
    return { ...pickable(`Evening ${(index * 7919) % count}.${extension}`), ...sort };
  });
  return stockDocuments(world, [], files);
}
