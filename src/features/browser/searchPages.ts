import { attempt } from 'es-toolkit/util/attempt';
import { deburr } from 'es-toolkit/string/deburr';
import { siteName } from './address';

type Page = { title: string } & ({ url: string } | { pageUrl: string });

function fold(text: string): string {
  const [, decoded] = attempt(() => decodeURI(text));
  return deburr((decoded ?? text).normalize('NFKC').toLowerCase()).replace(/['’]|https?:\/\/|\bwww\./g, '');
}

const folded = new WeakMap<Page, string>();

function textOf(page: Page): string {
  const url = 'url' in page ? page.url : page.pageUrl;
  const text = folded.get(page) ?? [page.title, url, url.includes('xn--') ? siteName(url) : ''].map(fold).join(' ');
  folded.set(page, text);
  return text;
}

/** Those whose title or address holds every word of the query, whatever the letter case and accents. */
export function searchPages<Item extends Page>(pages: readonly Item[], query: string): readonly Item[] {
  const words = fold(query).match(/\S+/g);
  return words ? pages.filter((page) => words.every((word) => textOf(page).includes(word))) : pages;
}
