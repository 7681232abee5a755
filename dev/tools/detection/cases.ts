import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FrameLocator, Page } from 'playwright-core';
import type { Findings } from '../../../src/features/detection/pageDetection';

export interface PageCase {
  id: string;
  page: string;
  action?: { click: string; frames?: string[] };
  settleMs?: number;
}

export type CaseResult = ReturnType<typeof resultOf>;

type Totals = Record<'found' | 'clean' | 'titles', { passed: number; of: number }>;

interface CaseFolder {
  cases: PageCase[];
  start(): Promise<{ origin: string; close(): Promise<void> }>;
  score(
    cases: PageCase[],
    results: Record<string, CaseResult>,
  ): Totals & { cases: { id: string; scored: boolean; reason: string }[] };
}

const ACTION_DELAY_MS = 1_000;

/** Loads a folder laid out as test/interop/pages is. */
export async function openCaseFolder(folder: string): Promise<CaseFolder> {
  const file = (name: string) => path.resolve(folder, name);
  const missing = ['cases.json', 'serve.mjs', 'score.mjs'].filter((name) => !existsSync(file(name)));
  if (missing.length > 0) throw new Error(`${folder} is not a folder of test pages: it has no ${missing.join(', ')}.`);
  const load = async (name: string) => (await import(pathToFileURL(file(name)).href)) as CaseFolder;
  return {
    cases: JSON.parse(await readFile(file('cases.json'), 'utf8')) as PageCase[],
    start: (await load('serve.mjs')).start,
    score: (await load('score.mjs')).score,
  };
}

/** Opens the case's page and does what a viewer would do there. */
export async function visit(page: Page, origin: string, { page: address, action }: PageCase) {
  await page.goto(origin + address);
  if (!action) return;
  await page.waitForTimeout(ACTION_DELAY_MS);
  const frame = (action.frames ?? []).reduce<Page | FrameLocator>((outer, inner) => outer.frameLocator(inner), page);
  await frame.locator(action.click).click();
}

export const resultOf = ({ videos, uncastable }: Findings) => ({
  videos: videos.map(({ mediaUrl, mediaType, title }) => ({ url: mediaUrl, type: mediaType, title })),
  uncastable: uncastable ?? undefined,
});
