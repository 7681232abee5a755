import { describe, expect, it } from 'vitest';
import { findEntryFor } from '../../../src/features/history/sameVideo';
import { aVideo } from '../../support/casting';

const at = (path, details = {}) => aVideo({ mediaUrl: `https://cdn.example${path}`, ...details });
const idFor = (entries, video, others = []) =>
  findEntryFor(
    entries.map((entry, id) => ({ ...entry, id })),
    video,
    [video, ...others],
  )?.id;

describe('a video on a page is an old entry', () => {
  it.each([
    [
      'with the same link, wherever it is found',
      at('/a.mp4'),
      at('/a.mp4', { pageUrl: 'https://b.example/', durationSec: null }),
    ],
    ['when it leads to the old link', at('/a.mp4'), at('/redirect', { alsoAt: ['https://cdn.example/a.mp4'] })],
    ['with a new token in the query', at('/a.mp4?sig=1', { title: 'Old title' }), at('/a.mp4?sig=2')],
    ['with a new token in the path', at('/9f8e7d/a.mp4'), at('/1a2b3c/a.mp4', { durationSec: 601 })],
    ['with a token for a file name', at('/9f8e7d6c5b4a3921.mp4'), at('/1a2b3c4d5e6f7089.mp4')],
    [
      'on a page reached by a tracked link',
      at('/a.mp4?s=1'),
      at('/a.mp4?s=2', { pageUrl: 'https://films.example/valley/?utm_source=mail' }),
    ],
  ])('%s', (_, entry, video) => {
    expect(idFor([entry], video)).toBe(0);
  });

  it('when two episodes are signed anew, each its own', () => {
    const entries = [at('/old/ep1.mp4'), at('/old/ep2.mp4')];
    const [one, two] = [at('/new/ep1.mp4'), at('/new/ep2.mp4')];
    expect([idFor(entries, one, [two]), idFor(entries, two, [one])]).toEqual([0, 1]);
  });
});

describe('a video on a page is new', () => {
  it.each([
    ['on another page', [at('/a.mp4?s=1')], at('/a.mp4?s=2', { pageUrl: 'https://films.example/valley?ep=2' })],
    ['with another length', [at('/a.mp4?s=1')], at('/a.mp4?s=2', { durationSec: 601.5 })],
    ['with an unknown length', [at('/a.mp4?s=1', { durationSec: null })], at('/a.mp4?s=2', { durationSec: null })],
    ['with neither path nor title alike', [at('/old/a.mp4')], at('/new/a.mp4', { title: 'Other' })],
    ['when two entries fit', [at('/a.mp4?s=1'), at('/a.mp4?s=2')], at('/a.mp4?s=3')],
    ['when the page lists the old link too', [at('/a.mp4?s=1')], at('/a.mp4?s=2'), [at('/a.mp4?s=1')]],
    ['when another video fits as well', [at('/x/a.mp4')], at('/y/a.mp4'), [at('/z/a.mp4')]],
    ['when another video may yet fit', [at('/x/a.mp4')], at('/y/a.mp4'), [at('/z/a.mp4', { durationSec: null })]],
    ['when its file names another episode', [at('/old/ep1.mp4')], at('/new/ep2.mp4')],
    ['when its folder names another episode', [at('/s1e1/index.m3u8')], at('/s1e2/index.m3u8')],
    ['when its query names another episode', [at('/play?id=1&s=1')], at('/play?id=2&s=2')],
  ])('%s', (_, entries, video, others = []) => {
    expect(idFor(entries, video, others)).toBeUndefined();
  });
});
