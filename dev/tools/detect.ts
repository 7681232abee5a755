import path from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import type { Browser, Page } from 'playwright-core';
import { z } from 'zod';
import { isDirectMediaLink, type PageDetection } from '../../src/features/detection/pageDetection';
import { launchChromium } from '../chromium';
import { openCaseFolder, resultOf, visit, type CaseResult } from './detection/cases';
import { openDetectingPage } from './detection/detectingPage';

const USAGE =
  'Usage: npm run detect -- <folder or URL> [--only id,id] [--bridge android|ios] [--start early|late|twice]';
const SETTLE_MS = 3_000;
const PAGES_AT_ONCE = 3;

const optionsSchema = z.object({
  only: z.string().optional(),
  bridge: z.enum(['android', 'ios']).optional(),
  start: z.enum(['early', 'late', 'twice']).optional(),
});
type Options = z.infer<typeof optionsSchema>;

async function findingsAfter(
  browser: Browser,
  options: Options,
  act: (page: Page, detection: PageDetection) => unknown,
  settleMs = SETTLE_MS,
) {
  const { page, detection, close } = await openDetectingPage(browser, options);
  try {
    await act(page, detection);
    await page.waitForTimeout(settleMs);
    return detection.store.getState();
  } finally {
    await close();
  }
}

async function listPage(browser: Browser, url: string, options: Options) {
  const findings = await findingsAfter(browser, options, (page, detection) => {
    detection.navigated(url);
    return isDirectMediaLink(url) ? detection.addDirectLink(url) : page.goto(url);
  });
  console.log(JSON.stringify(findings, null, 2));
}

async function scoreFolder(browser: Browser, folder: string, options: Options) {
  const { cases: all, start, score } = await openCaseFolder(path.resolve(String(process.env.INIT_CWD ?? ''), folder));
  const cases = all.filter(({ id }) => options.only?.split(',').includes(id) ?? true);
  if (cases.length === 0) throw new Error(`${folder} has no such case.`);
  const site = await start();
  const results: Record<string, CaseResult> = {};
  await pLimit(PAGES_AT_ONCE).map(cases, async (one) => {
    try {
      results[one.id] = resultOf(
        await findingsAfter(browser, options, (page) => visit(page, site.origin, one), one.settleMs),
      );
    } catch (error) {
      console.error(`${one.id}: ${String(error)}`);
    }
  });
  await site.close();

  const totals = score(cases, results);
  for (const { id, scored, reason } of totals.cases)
    console.log(`${id.padEnd(24)} ${reason}${scored ? '' : ' (not scored)'}`);
  const measures = ['found', 'clean', 'titles'] as const;
  console.log(measures.map((name) => `${name} ${totals[name].passed}/${totals[name].of}`).join(' '));
}

async function main() {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { only: text, bridge: text, start: text },
  });
  const options = optionsSchema.safeParse(values).data;
  const [target, extra] = positionals;
  if (!target || extra || !options) throw new Error(USAGE);

  const isUrl = /^https?:\/\//i.test(target);
  const browser = await launchChromium({ loopbackOnly: !isUrl });
  try {
    await (isUrl ? listPage : scoreFolder)(browser, target, options);
  } finally {
    await browser.close();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
