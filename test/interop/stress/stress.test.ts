import { describe, test } from 'vitest';
import { besideRenderer } from '../renderers/rig';
import { scenarios } from './scenarios';

describe.each(['gmediarender', 'rygel'])('on a bad network with %s, the app', (renderer) => {
  for (const name of Object.keys(scenarios)) {
    test(name, () => besideRenderer(renderer, 'test/interop/stress/scenarios.ts', name));
  }
});
