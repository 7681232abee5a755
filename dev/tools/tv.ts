import path from 'node:path';
import { unescape } from 'node:querystring';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import mime from 'mime';
import { z } from 'zod';
import { createPageDetection } from '../../src/features/detection/pageDetection';
import type { WebVideo } from '../../src/features/detection/webVideo';
import { isDeadLink } from '../../src/features/session/diagnosis';
import { checkLink } from '../../src/features/session/linkCheck';
import type { CastDrivers, CastProtocol } from '../../src/ports/castDriver';
import { CastError } from '../../src/shared/castError';
import { standardTimings } from '../../src/shared/timings';
import { lanAddress } from '../node/lanAddress';
import { createLanDrivers, loadAndConfirm, scanFor } from '../node/lanDrivers';

const USAGE = `Usage: npm run tv -- scan [--from <this computer's IPv4 address>]
       npm run tv -- cast <url> [--at <seconds>] [--to <TV name>] [--from <address>]`;

const from = z.ipv4('--from takes an IPv4 address').optional();
const requestSchema = z.discriminatedUnion(
  'command',
  [
    z.object({ command: z.literal('scan'), from }),
    z.object({
      command: z.literal('cast'),
      url: z.url({ protocol: /^https?$/, normalize: true, error: 'cast takes an http or https URL' }),
      at: z.coerce.number('--at takes seconds, such as 300').min(0, '--at cannot be negative').default(0),
      to: z.string().optional(),
      from,
    }),
  ],
  'The command is scan or cast',
);

type CastRequest = Extract<z.infer<typeof requestSchema>, { command: 'cast' }>;

let startedAt = performance.now();
const print = (fields: object) =>
  console.log(JSON.stringify({ ms: Math.round(performance.now() - startedAt), ...fields }));
const comparable = (name: string) => name.normalize().trim().toLowerCase();

function readRequest() {
  const text = { type: 'string' } as const;
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { at: text, to: text, from: text } });
  const [command, url, extra] = positionals;
  if (extra) throw new Error(`Unexpected argument "${extra}"`);
  const { data, error } = requestSchema.safeParse({ command, url, ...values });
  if (error) throw new Error(error.issues.map(({ message }) => message).join('\n'));
  return data;
}

async function scan(drivers: CastDrivers) {
  const printed = new Set<string>();
  await scanFor(Object.values(drivers), ({ id, name, model, protocol, controlUrl }) => {
    if (!printed.has(id)) print({ id, name, model, protocol, controlUrl });
    printed.add(id);
    return false;
  });
  if (printed.size === 0) console.error('No TVs found.');
}

function describeByName(url: string): WebVideo {
  const { pathname, hostname } = new URL(url);
  const title = unescape(path.posix.parse(pathname).name) || hostname;
  const mimeType = mime.getType(pathname) ?? 'video/mp4';
  const unknowns = { posterUrl: null, durationSec: null, isLive: false, segmentFormat: null };
  return { ...unknowns, title, mimeType, pageUrl: url, mediaUrl: url, mediaType: 'other' };
}

/** Only its contents say whether a stream is live and what its segments are, so the app's detection reads them. */
async function describeLink(url: string): Promise<WebVideo> {
  if (/^(video|audio|image)\//.test(mime.getType(new URL(url).pathname) ?? '')) return describeByName(url);
  const { store, addDirectLink, dispose } = createPageDetection({ fetch });
  addDirectLink(url);
  while (store.getState().settling) await new Promise((changed) => store.subscribe(changed));
  dispose();
  return store.getState().videos[0] ?? describeByName(url);
}

/** Some renderers claim to play a dead link for ever, so the link is tested once a start drags, as in the app. */
async function giveUpOn(video: WebVideo, protocol: CastProtocol): Promise<never> {
  const { slowStartMs, playbackStartMs } = standardTimings;
  await sleep(slowStartMs);
  if (isDeadLink(await checkLink(fetch, video, protocol, slowStartMs))) throw new CastError('mediaUnreachable');
  await sleep(playbackStartMs - slowStartMs);
  throw new CastError('neverStarted');
}

async function cast(drivers: CastDrivers, { url, at, to }: CastRequest) {
  const video = await describeLink(url);
  const device = await scanFor(Object.values(drivers), ({ name }) => !to || comparable(name) === comparable(to));
  if (!device) throw new CastError('unreachable', to ? `No TV is named "${to}".` : 'No TVs found.');
  const driver = drivers[device.protocol];
  await driver.connect(device.id, device);

  startedAt = performance.now();
  const playing = loadAndConfirm(driver, url, video.mimeType, at, video);
  const { state, positionSec } = await Promise.race([playing, giveUpOn(video, device.protocol)]);
  print({ state, positionSec });
  await driver.disconnect();
}

async function main(): Promise<number> {
  try {
    const request = readRequest();
    const drivers = createLanDrivers(request.from ?? lanAddress());
    startedAt = performance.now();
    await (request.command === 'scan' ? scan(drivers) : cast(drivers, request));
    return 0;
  } catch (error) {
    if (!(error instanceof CastError)) {
      console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
      return 2;
    }
    if (error.message !== error.code) console.error(error.message);
    print({ state: 'error', errorCode: error.code });
    return 1;
  }
}

// The drivers go on listening for late answers, so the process would not end by itself.
void main().then((status) => process.stdout.write('', () => process.exit(status)));
