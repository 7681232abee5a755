import { describe, test } from 'vitest';
import { besideRenderer } from './rig';
import { scenarios as webVideo } from './webVideo';

/** Kodi is large and slow to start, so it runs only when named: RENDERERS=kodi npm run test:interop. */
const renderers = process.env.RENDERERS?.split(',') ?? ['gmediarender', 'rygel'];

describe.each(renderers)('%s', (renderer) => {
  for (const [file, scenarios] of Object.entries({ webVideo })) {
    for (const name of Object.keys(scenarios)) {
      test(name, () => besideRenderer(renderer, `test/interop/renderers/${file}.ts`, name));
    }
  }
});
