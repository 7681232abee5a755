import { expect, test } from 'vitest';
import { keepInFrame, offsetAfterZoom, pageTurn } from '../../../src/features/media/photoGestures';

test.each([
  ['a long drag to the left', -150, 0, 1],
  ['a long drag to the right', 150, 0, -1],
  ['a short flick', -30, -900, 1],
  ['a short drag', -60, 0, 0],
  ['a drag that is flicked back', -150, 2500, 0],
  ['a flick that never moved the photo', 0, 2500, 0],
])('%s', (_name, dragged, velocity, turn) => {
  expect(pageTurn(dragged, velocity, 400)).toBe(turn);
});

test('the point under the fingers stays there through a zoom', () => {
  const [focus, offset, scale, factor] = [120, -40, 2, 1.5];
  const pointInPhoto = (focus - offset) / scale;
  expect(offsetAfterZoom(offset, focus, factor) + pointInPhoto * scale * factor).toBe(focus);
});

test('a zoomed photo stops at its edges, and stays centred where it is smaller than the frame', () => {
  expect([500, -500, 90].map((offset) => keepInFrame(offset, 800, 400))).toEqual([200, -200, 90]);
  expect(keepInFrame(90, 300, 400)).toBe(0);
});
