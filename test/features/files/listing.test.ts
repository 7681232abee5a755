import { range } from 'es-toolkit';
import { expect, it, onTestFinished, vi } from 'vitest';
import { destinationsFor } from '../../../src/features/files/destinations';
import { searchNames } from '../../../src/features/files/search';
import { filesInOrder, sortEntries, usualSort } from '../../../src/features/files/sorting';
import { buildTree } from '../../../src/features/files/tree';
import '../../../src/i18n';

const file = (name, sizeBytes = 0, day = 1, folderId = null) => ({
  id: name,
  name,
  path: name,
  sizeBytes,
  folderId,
  createdAt: `2027-01-0${day}`,
});
const folder = (name, parentId = null) => ({ id: name, name, parentId, createdAt: '2027-01-01' });
const namesOf = (entries) => entries.map(({ name }) => name);

const folders = [folder('Trips'), folder('Alps', 'Trips'), folder('Peaks', 'Alps'), folder('Band')];
const tree = buildTree(folders, [
  file('b.mp4', 1, 3),
  file('a.mp4', 2, 1),
  file('c.mp4', 3, 2),
  file('top.jpg', 9, 1, 'Peaks'),
]);

it('sorts names as people count and spell', () => {
  const names = [
    'Äpfel.mp3',
    'clip.mp4',
    'clip (2).mp4',
    'clip (10).mp4',
    'Clip 2.mp4',
    'clip 03.mp4',
    'clip 10.mp4',
    'été.jpg',
    'Zoo',
  ];
  expect(namesOf(sortEntries(names.map((name) => file(name)).reverse(), usualSort, tree))).toEqual(names);
});

it.each([
  ['name', true, 'Trips Band c.mp4 b.mp4 a.mp4'],
  ['date', false, 'Band Trips b.mp4 c.mp4 a.mp4'],
  ['size', false, 'Trips Band c.mp4 a.mp4 b.mp4'],
  ['size', true, 'Band Trips b.mp4 a.mp4 c.mp4'],
])('sorts by %s, reversed: %s, with folders first', (by, isReversed, order) => {
  expect(namesOf(sortEntries(tree.childrenOf(null), { by, isReversed }, tree)).join(' ')).toBe(order);
});

it('counts, weighs and queues what a folder holds at any depth', () => {
  expect(tree.totalsOf(folders[0])).toEqual({ count: 3, sizeBytes: 9 });
  expect(namesOf(filesInOrder([folders[0], file('a.mp4')], usualSort, tree))).toEqual(['top.jpg', 'a.mp4']);
});

it('offers every folder as a destination but those being moved', () => {
  const rows = (moving, openIds) =>
    destinationsFor(moving, tree, openIds).map(({ name, depth, branch }) => [name, depth, branch]);
  expect(rows([folders[3]], ['Trips'])).toEqual([
    ['My Documents', 0, null],
    ['Trips', 1, 'open'],
    ['Alps', 2, 'closed'],
  ]);
  expect(rows([folders[1]], ['Trips', 'Alps'])).toEqual([
    ['My Documents', 0, null],
    ['Band', 1, null],
    ['Trips', 1, null],
  ]);
});

it.each([
  ['holiday', ['holiday 2.mp4', 'Holiday 10.mp4', 'holidey.jpg']],
  ['CAFE', ['A long evening with friends at the Café.mov']],
  ['cafe\u0301', ['A long evening with friends at the Café.mov']],
  ['evenng', ['A long evening with friends at the Café.mov']],
  ['#1?', ['100% #1?.mp3']],
  ['🎬', ['🎬.mkv']],
  ['volcano', []],
])('finds %j', async (query, found) => {
  const names = [
    'holidey.jpg',
    'Holiday 10.mp4',
    'holiday 2.mp4',
    'A long evening with friends at the Café.mov',
    '100% #1?.mp3',
    '🎬.mkv',
  ];
  expect(
    namesOf(
      await searchNames(
        names.map((name) => file(name)),
        query,
      ),
    ),
  ).toEqual(found);
});

it('pauses during a long search, which can then be abandoned', async () => {
  const files = range(1000).map((number) => file(`clip ${number}.mp4`));
  let now = 0;
  onTestFinished(vi.spyOn(Date, 'now').mockImplementation(() => (now += 10)).mockRestore);
  const search = new AbortController();
  setTimeout(() => search.abort());

  await expect(searchNames(files, 'clip', search.signal)).rejects.toThrow(/abort/);
  expect(await searchNames(files, 'clip')).toEqual(files);
});
