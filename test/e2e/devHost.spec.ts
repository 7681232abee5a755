import { expect, test } from './support/fixture';

test('the TV plays on when the app is killed, and all that the app had open ends', async ({ app, host, phone, tv }) => {
  await app.connect();
  await app.cast('/valley');
  expect(await app.records('history')).toHaveLength(1);

  await app.kill();

  await expect.poll(() => host.controls.pages.tabs().length).toBe(0);
  expect(phone.state()).toMatchObject({ notice: null, wakeLocks: 0 });
  expect(tv.player.snapshot().state).toBe('playing');
});
