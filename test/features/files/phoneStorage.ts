import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { createNodeFileStore } from '../../../dev/node/fileStore';
import { createDocuments } from '../../../src/features/files/documents';
import { createImporter } from '../../../src/features/files/importer';
import { isFile, parentOf } from '../../../src/features/files/records';
import { createNotices } from '../../../src/features/notices/notices';
import '../../../src/i18n';
import { createMemoryRepository } from '../../fakes/memoryRepository';

export const incoming = (name, text = name, details = {}) => ({
  link: `content://other.app/${name}`,
  name,
  mimeType: null,
  sizeBytes: Buffer.byteLength(text),
  writeTo: (uri) => writeFile(new URL(uri), text),
  release: vi.fn(async () => {}),
  ...details,
});

/** A phone's disk and records, which outlast each `launch` of the app. */
export function phoneStorage() {
  const root = mkdtempSync(path.join(tmpdir(), 'sofabeam-'));
  onTestFinished(() => rmSync(root, { recursive: true, force: true, maxRetries: 3 }));
  const ports = { fileStore: createNodeFileStore(root), repository: createMemoryRepository() };

  function launch(otherPorts = {}) {
    const needs = { ...ports, ...otherPorts, notices: createNotices(), newId: randomUUID };
    const documents = createDocuments(needs);
    const importer = createImporter({ ...needs, documents });
    const messages = [];
    needs.notices.on('shown', ({ message }) => messages.push(message));

    return {
      ...needs,
      documents,
      importer,
      messages,
      add: async (name, folderId = null, text) => (await importer.add([incoming(name, text)], folderId))[0],
      /** `{ 'Trips/': null, 'Trips/clip.mp4': 'its bytes' }`. Throws for a record with no file. */
      async contents() {
        await documents.load();
        const tree = documents.store.getState().tree();
        const pathTo = (entry) => [...tree.trailTo(parentOf(entry)), entry].map(({ name }) => name).join('/');
        const read = (file) => readFileSync(new URL(documents.uriOf(file)), 'utf8');
        return Object.fromEntries(
          tree.entries.map((entry) => (isFile(entry) ? [pathTo(entry), read(entry)] : [`${pathTo(entry)}/`, null])),
        );
      },
    };
  }

  const filesOnDisk = () => readdirSync(root, { recursive: true, withFileTypes: true }).filter((item) => item.isFile());
  return { ...ports, root, launch, filesOnDisk };
}
