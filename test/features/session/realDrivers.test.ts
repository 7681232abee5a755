import { describe, expect } from 'vitest';
import { groupIntoTvs } from '../../../src/features/devices/tvs';
import { castableVideo } from '../../../src/features/queue/item';
import { createScriptedTv } from '../../fakes/scriptedDriver';
import { between, eventually, testEachHome } from '../../lan/home';
import { aVideo, startCasting } from '../../support/casting';

async function connectedApp(protocol, home) {
  const unused = createScriptedTv([]).newDriver();
  const drivers = { dlna: unused, cast: unused, [protocol]: home.driver };
  const app = await startCasting({ drivers, timings: { pollMs: 200, pausedPollMs: 200 } });
  home.onFinished(app.session.disconnect);
  await app.session.connect(groupIntoTvs([await home.finds()])[0]);
  return {
    ...app,
    film: (title) => castableVideo(aVideo({ title, mediaUrl: home.url(title), mimeType: 'application/x-mpegurl' })),
    becomes: (expected) => eventually(() => expect(app.now()).toMatchObject(expected)),
  };
}

describe.each(['dlna', 'cast'])('the session on the %s driver', (protocol) => {
  testEachHome(protocol, [
    [
      'resumes in one tap on a TV that has restarted since it was connected',
      {},
      async (home) => {
        const { session, film, becomes } = await connectedApp(protocol, home);
        await home.tv.restart();
        session.cast({ media: film('film.m3u8'), startSec: 300 });
        await becomes({ state: 'playing' });
        expect(home.screen()).toMatchObject({ state: 'playing', positionSec: between(300, 330) });
      },
    ],
    [
      'plays each queued item once, even the same one twice',
      {},
      async (home) => {
        const { session, queue, history, film, becomes } = await connectedApp(protocol, home);
        queue.add([film('film.m3u8'), film('film.m3u8')]);
        const { waiting } = queue.store.getState();
        session.play();
        for (const { id } of waiting) {
          await becomes({ state: 'playing', currentItemId: id, positionSec: between(0, 30) });
          session.seek(600);
        }
        await becomes({ state: 'stopped' });
        expect(home.screen().loadCount).toBe(2);
        expect(history.all()).toMatchObject([{ lastPositionSec: 600 }]);
      },
    ],
  ]);
});
