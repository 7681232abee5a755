import { kebabCase } from 'es-toolkit';
import { expect } from './support/fixture';
import { settle, testEachScene } from './support/scenes';

const sizes = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 1024, height: 768 },
];

const picturesFit = (canvases) =>
  canvases.every(({ width, height, clientWidth, clientHeight }) => {
    return Math.abs(width / height - clientWidth / clientHeight) < 0.01;
  });

async function photograph(page, name) {
  for (const size of sizes) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      await expect.poll(() => page.getByRole('application', { name: 'Web page' }).evaluateAll(picturesFit)).toBe(true);
      await page.screenshot({ path: `screenshots/${kebabCase(name)}-${size.width}-${colorScheme}.png` });
    }
  }
}

testEachScene(photograph, { withVariants: true });
