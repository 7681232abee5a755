import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { subDays } from 'date-fns';
import { escapeRegExp } from 'es-toolkit';
import { typeOf } from '../../../src/features/files/kinds';
import { button } from './watching';

const sample = (name) => readFileSync(path.join(__dirname, '../../../dev/site/media', name));

/** A file to pick, with the bytes of one of the sample site's. */
export const pickable = (name, sampleName) => ({
  name,
  mimeType: typeOf(name).mimeType,
  buffer: sampleName ? sample(sampleName) : Buffer.from(name),
});

export const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${escapeRegExp(name)} .*·`) });

export async function importFiles(page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Import').click()]);
  await chooser.setFiles(files);
}

export async function chooseFromMenu(page, name, action) {
  await button(page, `More for ${name}`).click();
  await button(page.getByLabel(name, { exact: true }), action).click();
}

/** Restarts the app with these in My Documents. A folder's id is its path, such as `Trips/Alps`. */
export async function stockDocuments({ app, host }, folderPaths, pickables) {
  const dated = (index) => subDays(Date.now(), (index * 3) % 500).toISOString();
  const folders = folderPaths.map((id, index) => {
    const { dir, base } = path.posix.parse(id);
    return { id, name: base, parentId: dir || null, createdAt: dated(index) };
  });
  const files = [];
  await mkdir(path.join(host.dataFolder, 'documents/kept'), { recursive: true });
  for (const [index, { buffer, ...given }] of pickables.entries()) {
    const { kind, extension } = typeOf(given.name);
    const stored = { id: `file-${index}`, path: `kept/import_file-${index}${extension}`, sizeBytes: buffer.length };
    const unknown = { durationSec: null, width: null, height: null, folderId: null };
    await writeFile(path.join(host.dataFolder, 'documents', stored.path), buffer);
    files.push({ ...stored, ...unknown, kind, source: 'import', createdAt: dated(index), ...given });
  }
  await app.seed({ folders, files });
}
