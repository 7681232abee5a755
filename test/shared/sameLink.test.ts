import { expect, it } from 'vitest';
import { isSameLink } from '../../src/shared/sameLink';

const sent = 'http://films.example/a%20b.mp4?sig=x%2Fy&exp=1';
const long = `${sent}&policy=${'p'.repeat(2000)}`;

it.each([
  [true, 'http://films.example/a%20b.mp4?sig=x%2Fy&amp;amp;exp=1', sent],
  [true, 'http://films.example/a%2520b.mp4%3Fsig=x%252Fy%26exp=1', sent],
  [true, 'http://films.example/a b.mp4?sig=x/y&exp=1', sent],
  [true, 'http://films.example/caf%C3%A9.mp4', 'http://films.example/café.mp4'],
  [true, long.slice(0, 1024), long],
  [false, 'http://films.example/a%20b.mp4', sent],
  [false, '', sent],
])('is %s for report %#', (same, reported, url) => {
  expect(isSameLink(reported, url)).toBe(same);
});
