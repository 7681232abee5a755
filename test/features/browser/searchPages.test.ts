import { expect, it } from 'vitest';
import { searchPages } from '../../../src/features/browser/searchPages';

const pages = [
  { title: 'Café de l’Été', pageUrl: 'https://www.films.example/summer' },
  { title: 'Northern Passage (part 2)', pageUrl: 'https://docs.example/%E5%8B%95%E7%94%BB' },
  { title: '100% Nature', url: 'https://xn--bcher-kva.example/' },
];

it.each([
  ['  ', [0, 1, 2]],
  ["CAFE l'ete", [0]],
  ['cafe\u0301', [0]],
  ['2 northern', [1]],
  ['(part', [1]],
  ['動画', [1]],
  ['bücher', [2]],
  ['100%', [2]],
  ['http://films.example/summer', [0]],
  ['https', []],
  ['northern summer', []],
])('searches for %j', (query, expected) => {
  expect(searchPages(pages, query).map((page) => pages.indexOf(page))).toEqual(expected);
});
