import { expect, test } from 'vitest';
import { createPlaylist } from '../../../src/features/media/playlist';

function opened(first, names, order = {}) {
  const settings = { shuffle: false, repeat: 'off', ...order };
  const playlist = createPlaylist(() => settings);
  playlist.open(
    { refId: first },
    [...names].map((refId) => ({ refId })),
  );
  const walk = (direction, steps) =>
    Array.from({ length: steps }, () => playlist.step(direction)?.refId ?? '-').join('');
  return { playlist, settings, walk };
}

test('walks the list from the tapped item, and stays put at either end', () => {
  const { playlist, walk } = opened('b', 'abc');
  expect(walk('finished', 3)).toBe('c--');
  expect(playlist.has('next')).toBe(false);
  expect(walk('previous', 3)).toBe('ba-');
});

test('repeat all wraps round in both directions', () => {
  const { walk } = opened('b', 'abc', { repeat: 'all' });
  expect(walk('finished', 3)).toBe('cab');
  expect(walk('previous', 3)).toBe('acb');
});

test('repeat one holds at a natural end, but lets Next move on', () => {
  const { walk } = opened('a', 'abc', { repeat: 'one' });
  expect(walk('finished', 2) + walk('next', 1) + walk('finished', 1)).toBe('aabb');
});

test('a shuffle plays every other item once, and Previous retraces it', () => {
  const alphabet = 'abcdefghijklmnopqrstuvwxyz';
  const { walk } = opened('m', alphabet, { shuffle: true });
  const played = walk('finished', 25);

  expect([...`m${played}`].sort().join('')).toBe(alphabet);
  expect(played).not.toBe(alphabet.replace('m', ''));
  expect(walk('finished', 1)).toBe('-');
  expect(walk('previous', 2)).toBe(played[23] + played[22]);
});

test('switching shuffle off goes on in list order from the current item', () => {
  const { settings, walk } = opened('a', 'abcdef', { shuffle: true, repeat: 'all' });
  const reached = walk('next', 1);
  settings.shuffle = false;
  expect('abcdefa').toContain(reached + walk('next', 1));
});

test('deleted items are passed over', () => {
  const { playlist, walk } = opened('a', 'abcd');
  playlist.drop(new Set('bc'));
  expect(walk('next', 2)).toBe('d-');
});

test('an item that its list lacks stands alone', () => {
  expect(opened('x', 'abc', { repeat: 'all' }).walk('finished', 2)).toBe('xx');
});
