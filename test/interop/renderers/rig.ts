import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { makeMedia } from './site';

const run = promisify(execFile);
const rigFile = (name) => path.resolve('test/interop/rig', name);

/**
 * Calls `scenarios[name](room)` from the module at `file`, in a process that shares a private network with a fresh
 * renderer. Resolves with what the scenario returns, and rejects with its output if it throws.
 */
export async function besideRenderer(renderer, file, name) {
  await makeMedia();
  const command = [process.execPath, '--import', 'tsx', 'test/interop/renderers/runScenario.ts', renderer, file, name];
  const { stdout } = await run(rigFile('with-renderer'), [renderer, '--', ...command], { timeout: 240_000 });
  return JSON.parse(stdout);
}

/** What the renderer says about itself, read by a script that shares no code with the app. */
export const witness = async (location) =>
  JSON.parse((await run(process.execPath, [rigFile('renderer-state.mjs'), '--location', location])).stdout);
