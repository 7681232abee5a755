import { describe, test } from 'vitest';
import { besideRenderer } from '../renderers/rig';
import { LOSSY_QUEUE, scenarios } from './scenarios';

describe.each(['gmediarender', 'rygel'])('on a bad network with %s, the app', (renderer) => {
  for (const name of Object.keys(scenarios).filter((name) => name !== LOSSY_QUEUE)) {
    test(name, () => besideRenderer(renderer, 'test/interop/stress/scenarios.ts', name));
  }
});
