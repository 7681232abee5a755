import { expect, test } from 'vitest';
import { besideRenderer } from '../renderers/rig';

test.each(['gmediarender', 'rygel'])('%s plays and seeks a file from the phone’s server', async (renderer) => {
  const { position, faults } = await besideRenderer(renderer, 'test/interop/streamServer/scenarios.ts', 'playAndSeek');

  expect(position).toSatisfy((seconds) => seconds > 300 && seconds < 330);
  expect(faults).toEqual([]);
});
