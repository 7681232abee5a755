import { mediaInfoFactory } from 'mediainfo.js';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { film, photograph } from '../../dev/capture/lens';

test.each([
  ['back', 0.5],
  ['front', 41],
])('the %s camera films %d s of H.264', async (facing, seconds) => {
  const clip = await film({ facing, atSec: 21 }, seconds);
  const parser = await mediaInfoFactory();
  const { media } = await parser.analyzeData(clip.length, (size, start) => clip.subarray(start, start + size));
  expect(media.track).toMatchObject([{ Format: 'MPEG-4' }, { Format: 'AVC' }]);
  expect(Math.abs(media.track[1].Duration - seconds)).toBeLessThan(0.1);
});

test('a photo is a JPEG of where the camera is looking', async () => {
  const [left, right] = await Promise.all([0, 8].map((atSec) => photograph({ facing: 'back', atSec })));
  expect(await sharp(right.data).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1440 });
  expect(left.data.equals(right.data)).toBe(false);
});
