import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './support/fixture';
import { settle, testEachScene } from './support/scenes';

testEachScene(async (page) => {
  await settle(page);
  // The app has no frames, so axe can skip the extra tab that it would open to gather them.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect(serious).toEqual([]);
});
