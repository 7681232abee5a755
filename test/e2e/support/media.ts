import { expect } from './fixture';
import { button } from './watching';

export const listed = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** From the Cast tab, taps an item of Videos, Music or Photos. */
export async function openItem(page, list, title) {
  await button(page, list).click();
  await listed(page, title).click();
  await heading(page, title).waitFor();
}

export const expectOnTv = (tv, details) =>
  expect.poll(tv.player.snapshot, { intervals: [50] }).toMatchObject({ state: 'playing', ...details });
