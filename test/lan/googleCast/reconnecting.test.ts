import { expect } from 'vitest';
import { eventually, it, TV_ID } from './livingRoom';

for (const [how, breakConnection] of [
  ['was closed', (tv) => tv.dropConnections()],
  ['died without a word', (tv) => tv.cutOffConnections()],
]) {
  it(`delivers a command over a connection that ${how}`, async ({ cast, driver, tv, player, hears, sent }) => {
    await cast();
    breakConnection(tv);
    await Promise.all([driver.pause(), driver.getPosition(), driver.setVolume(10)]);
    expect(player.snapshot()).toMatchObject({ state: 'paused', volume: 10, loadCount: 1 });
    expect(sent('GET_DEVICE_INFO')).toHaveLength(2);
    player.play();
    await hears({ state: 'playing' });
  });
}

it('does not load twice when only the answer was lost', async ({ load, tv, player, hears, sent }) => {
  tv.setQuirks({ loadDelayMs: 300 });
  const loading = load();
  await eventually(() => expect(player.snapshot().loadCount).toBe(1));
  tv.dropConnections();
  await loading;
  await hears({ state: 'playing' });
  expect(sent('LOAD')).toHaveLength(1);
});

it('does not repeat an unanswered launch over a new connection', async ({ cast, driver, tv, sent }) => {
  tv.setQuirks({ leavesLaunchUnanswered: true });
  await cast();
  tv.dropConnections();
  await driver.pause();
  expect(await driver.getPosition()).toMatchObject({ state: 'paused' });
  expect(sent('LAUNCH')).toHaveLength(1);
});

it('closes a player that has hung', async ({ cast, driver, tv }) => {
  await cast();
  tv.hangApp();
  await driver.stop();
  expect(tv.isMediaAppOpen()).toBe(false);
});

it('opens a new player for the next cast when the old one has hung', async ({ cast, tv, player, url }) => {
  await cast();
  tv.hangApp();
  await cast('other.m3u8');
  expect(player.snapshot()).toMatchObject({ state: 'playing', url: url('other.m3u8') });
});

it('learns that the receiver quit in a pause while it was away', async ({ cast, driver, tv }) => {
  await cast();
  await driver.pause();
  await driver.seek(250);
  tv.dropConnections();
  tv.quitApp();
  expect(await driver.getPosition()).toMatchObject({ stopReason: 'receiverQuit', positionSec: 250 });
});

it('learns that the film was stopped while it was away', async ({ cast, driver, tv, player }) => {
  await cast();
  tv.dropConnections();
  player.stop();
  expect(await driver.getPosition()).toMatchObject({ stopReason: 'stopped' });
});

it('reports an unplugged TV, and carries on once it is back', async ({ cast, driver, tv }) => {
  await cast();
  tv.setCondition('unplugged');
  await expect(driver.getPosition()).rejects.toMatchObject({ code: 'unreachable' });
  tv.setCondition('normal');
  expect(await driver.getPosition()).toMatchObject({ state: 'playing' });
});

it('times out on a slow TV without dropping its connection', async ({ addPhone, tv, sent }) => {
  const { cast, driver } = addPhone({ timings: { commandMs: 4_200 } });
  await cast();
  tv.setQuirks({ replyDelayMs: 60_000 });
  await expect(driver.pause()).rejects.toMatchObject({ code: 'timeout' });
  expect(sent('GET_DEVICE_INFO')).toHaveLength(1);
});

it('leaves the film playing when the TV refuses a command', async ({ cast, driver, tv }) => {
  await cast();
  tv.setCondition('refusing');
  for (const command of [() => driver.seek(50), () => driver.setVolume(5), driver.pause, driver.stop]) {
    await expect(command()).rejects.toMatchObject({ code: 'refused' });
  }
  expect(await driver.getPosition()).toMatchObject({ state: 'playing', volume: 30 });
});

it('finds a TV that restarted on another port', async ({ cast, driver, tv }) => {
  await cast();
  await tv.restart();
  expect(await driver.connect(TV_ID)).toMatchObject({ controlUrl: `tls://127.0.0.1:${tv.port()}` });
  await cast('other.m3u8');
});
