import { describe, expect } from 'vitest';
import { createPhoneTcp, phoneSystems } from '../../fakes/tcpSocketsModule';
import { between, eventually, testEachHome } from '../../lan/home';

describe.each(phoneSystems)('Google Cast over the sockets of %s', (os) => {
  const onPhone = (check) => async (home) => {
    const sockets = createPhoneTcp(os);
    const phone = home.addPhone({ sockets });
    await phone.cast('film.m3u8', { startSec: 300 });
    await check({ ...home, ...phone });
    await phone.driver.disconnect();
    await eventually(() => expect(sockets.native.openSockets()).toBe(0));
    expect(sockets.native.faults).toEqual([]);
  };

  const pausesAfter = (mishap) =>
    onPhone(async ({ driver, tv, shows }) => {
      mishap(tv.cast);
      await driver.pause();
      await shows({ state: 'paused', loadCount: 1 });
    });

  const resumesAndControls = onPhone(async ({ driver, shows }) => {
    await shows({ state: 'playing', positionSec: between(300, 330) });
    await Promise.all([driver.seek(60), driver.setVolume(40)]);
    await shows({ positionSec: between(60, 90), volume: 40 });
  });

  testEachHome('cast', [
    ['resumes a film and controls it', {}, resumesAndControls],
    ['carries on after the TV hangs up', {}, pausesAfter((tv) => tv.dropConnections())],
    ['carries on after the connection dies unannounced', {}, pausesAfter((tv) => tv.cutOffConnections())],
  ]);
});
