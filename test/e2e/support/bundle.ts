import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { expoCommand } from '../../../dev/expo';
import { bundleInjected } from '../../../scripts/bundleInjected';

const root = path.join(__dirname, '../../..');
const bundleFolder = path.join(root, '.cache/web');
const stampFile = path.join(bundleFolder, 'sources.sha256');
const sources = ['App.tsx', 'package-lock.json', 'babel.config.js', 'scripts/metroConfig.js', 'assets', 'src', 'dev'];

function filesIn(place) {
  if (!fs.statSync(place).isDirectory()) return [place];
  const names = fs.readdirSync(place).filter((name) => !name.startsWith('.'));
  return names.flatMap((name) => filesIn(path.join(place, name)));
}

function hashSources() {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesIn(path.join(root, source)))) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the production web bundle, unless the last one was made from the same sources. */
export async function buildBundle() {
  bundleInjected();
  const stamp = hashSources();
  if (fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === stamp) return;
  // Metro would use only one of two cores.
  const options = ['--platform', 'web', '--output-dir', bundleFolder, '--max-workers', String(availableParallelism())];
  await promisify(execFile)(...expoCommand(['export', ...options]));
  fs.writeFileSync(stampFile, stamp);
}

/** Serves the bundle, with its page at `/app/`. */
export function bundleRoutes() {
  const files = express.static(bundleFolder);
  return express.Router().use('/app', files).use(files);
}
