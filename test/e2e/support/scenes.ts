import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from './fixture';

const folder = path.join(__dirname, '../scenes');
const load = createRequire(__filename);

/**
 * Declares a test for each `{ name, setup?, arrange(world) }` in the `scenes` that a file in scenes/ exports. It may
 * also export `variants`, which show the controls of a scene with other words or data.
 */
export function testEachScene(inspect, { withVariants = false } = {}) {
  for (const file of readdirSync(folder)) {
    const area = path.parse(file).name;
    const { scenes, variants = [] } = load(path.join(folder, file));
    for (const { name, setup = {}, arrange } of withVariants ? [...scenes, ...variants] : scenes) {
      test.describe(() => {
        test.use({ setup });
        test(`${area}: ${name}`, async ({ world }) => {
          await arrange(world);
          await inspect(world.page, `${area} ${name}`);
        });
      });
    }
  }
}

/** Waits until a new size or colour scheme has been drawn. */
export function settle(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled([...document.images].filter((image) => image.complete).map((image) => image.decode()));
    // A spinner never rests, so the wait for a quiet page is bounded.
    let markup = '';
    for (let frame = 0, quiet = 0; frame < 40 && quiet < 4; frame++) {
      await new Promise(requestAnimationFrame);
      quiet = markup === document.body.innerHTML ? quiet + 1 : 0;
      markup = document.body.innerHTML;
    }
  });
}
