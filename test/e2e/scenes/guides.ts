import { button } from '../support/watching';

async function openGuide(page, name, turns = 0) {
  await button(page, 'Guides').click();
  await button(page, name).click();
  await button(page, 'Next').waitFor();
  for (let turn = 0; turn < turns; turn++) await button(page, 'Next').click();
}

export const scenes = [
  { name: 'list', arrange: ({ page }) => button(page, 'Guides').click() },
  { name: 'connect', arrange: ({ page }) => openGuide(page, /^Connect Guide/) },
  {
    name: 'advice for a Roku',
    async arrange({ page }) {
      await openGuide(page, /^Connect Guide/, 5);
      await button(page, /^Roku/).click();
      await button(page, 'Open the Mirroring Guide').scrollIntoViewIfNeeded();
    },
  },
  { name: 'mirroring', arrange: ({ page }) => openGuide(page, /^Mirroring Guide/, 2) },
];
