import { existsSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';
import { getChromePath } from 'chrome-launcher';
import { attempt } from 'es-toolkit';
import { chromium, type Browser, type LaunchOptions } from 'playwright-core';

export interface ChromiumOptions {
  /** No name or address resolves but `localhost`, its subdomains and 127.x.x.x. */
  loopbackOnly?: boolean;
  args?: string[];
}

const unusedFeatures = [
  // These start two more renderers for each context, which costs as much as starting the app.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium heeds only the last such list, so the rest repeats Playwright's own.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];
const quietFlags = [
  `--disable-features=${unusedFeatures.join()}`,
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];
const loopbackFlags = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE *.localhost, EXCLUDE 127.*.*.*',
  '--no-proxy-server',
];

/** A screencast has as many pixels as the browser's own screen, whatever a tab emulates. */
export const sharpPictures = ['--force-device-scale-factor=2'];

function findChromium(): string {
  const { CHROME_PATH, PATH = '' }: NodeJS.Dict<string> = env;
  if (CHROME_PATH) {
    if (existsSync(CHROME_PATH)) return CHROME_PATH;
    throw new Error(`Chromium was not found at ${CHROME_PATH}. Correct CHROME_PATH, or unset it.`);
  }
  const plainChromium = [
    ...PATH.split(path.delimiter).map((folder) => path.join(folder, 'chromium')),
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
  ];
  const found = plainChromium.find(existsSync) ?? attempt(getChromePath)[1];
  if (found) return found;
  throw new Error('Chromium was not found. Install Chromium or Google Chrome, or set CHROME_PATH to it.');
}

/** Throws, saying what to do, when the computer has no Chromium. */
export function chromiumLaunchOptions({ loopbackOnly = false, args = [] }: ChromiumOptions = {}): LaunchOptions {
  return {
    executablePath: findChromium(),
    // Playwright turns the sandbox off by default, and Chromium refuses it to root.
    chromiumSandbox: process.getuid?.() !== 0,
    args: [...quietFlags, ...(loopbackOnly ? loopbackFlags : []), ...args],
  };
}

export async function launchChromium(options?: ChromiumOptions): Promise<Browser> {
  return chromium.launch(chromiumLaunchOptions(options));
}
