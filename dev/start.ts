import { spawn } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { once, retry } from 'es-toolkit';
import getPort, { portNumbers } from 'get-port';
import { launchChromium, sharpPictures } from './chromium';
import { expoCommand } from './expo';
import { homeTvs, startHome } from './home';
import { lanAddress } from './node/lanAddress';

/** The browser keeps records by the app's port and History holds the site's, so each stays put when it can. */
const portNear = (usual: number) => getPort({ port: portNumbers(usual, usual + 19) });

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

function startMetro(port: number, hostUrl: string) {
  const [node, args, options] = expoCommand(['start', '--web', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_HOST_URL: hostUrl,
  });
  const metro = spawn(node, args, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  metro.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => metro.kill());
  return metro.stdout.resume();
}

async function warmBundle(appUrl: string) {
  const html = await retry(async () => (await fetch(appUrl)).text(), { delay: 100 });
  const script = /<script src="([^"]+)"/.exec(html)?.[1] ?? fail(`${appUrl} does not serve the app.`);
  const bundle = await fetch(new URL(script, appUrl));
  await bundle.arrayBuffer();
  if (!bundle.ok) console.error('The app does not compile. Correct the error and reload the page.');
}

async function start() {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const network = lan ? { address: lanAddress(), discovery: null, tvs: [] } : { tvs: Object.values(homeTvs) };
  console.log('Starting Sofabeam…');

  const [port, metroPort, sitePort] = await Promise.all([portNear(4600), portNear(4620), portNear(4640)]);
  const { host, site } = await startHome({
    ...network,
    port,
    sitePort,
    appUrl: `http://localhost:${metroPort}`,
    dataFolder: path.join(__dirname, '.data'),
    chromium: once(() => launchChromium({ args: sharpPictures })),
  });
  const metroOutput = startMetro(metroPort, host.url);
  await warmBundle(host.appUrl);

  console.log(`
  Phone and TV   ${host.stageUrl}
  The app alone  ${host.appUrl}
  Sample site    ${site.url}/

Sofabeam is ready. Open the first address; Ctrl-C stops it.`);
  metroOutput.pipe(process.stdout);
}

// Exiting runs the handlers that end Metro and Chromium.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
start().catch((error: Error) => fail(error.message));
