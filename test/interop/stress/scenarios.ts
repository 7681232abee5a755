// These change the network, which `besideRenderer` has made for them alone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { range } from 'es-toolkit';
import { createNodeFileAccess } from '../../../dev/node/fileAccess';
import { startStreaming } from '../../../src/features/media/streaming';
import { castableFile, castableVideo } from '../../../src/features/queue/item';
import { createSocketHttpListener } from '../../../src/lan/http/socketListener';
import { createServers } from '../../../src/lan/servers';
import { standardTimings } from '../../../src/shared/timings';
import { createPhoneTcp } from '../../fakes/tcpSocketsModule';
import { aVideo } from '../../support/casting';

const NEW_ADDRESS = '192.168.77.9';

const from = (startSec) => (positionSec) => positionSec >= startSec && positionSec < startSec + 40;
const linkTo = (mediaUrl, durationSec = 600) => castableVideo(aVideo({ mediaUrl, pageUrl: mediaUrl, durationSec }));
const fileNamed = (title, durationSec = 600) =>
  castableFile(title, { title, kind: 'video', mimeType: 'video/mp4', durationSec, artworkUri: null });

/** Drops this share of the packets in each direction. The function returned ends that, and says how many it was. */
function losePackets(percent) {
  const nft = (input) => execFileSync('nft', ['-f', '-'], { input, encoding: 'utf8' });
  const chain = (hook, side) =>
    `chain ${hook} { type filter hook ${hook} priority 0; ${side} eth0 numgen random mod 100 <= ${percent - 1} counter drop; }`;
  nft(`table inet loss { ${chain('input', 'iifname')}\n ${chain('output', 'oifname')}\n }`);
  return () => {
    const counters = nft('list table inet loss').match(/(?<=packets )\d+/g);
    nft('delete table inet loss');
    return Number(counters[0]) + Number(counters[1]);
  };
}

const changeAddress = (action, address) => execFileSync('ip', ['address', action, `${address}/24`, 'dev', 'eth0']);

/** The app with its stream server, on the phone's own HTTP code. */
async function openPhone({ openApp, address, mediaFile }) {
  let wifiAddress = address;
  const tcp = createPhoneTcp('android');
  const { streamServer } = createServers({
    listenHttp: createSocketHttpListener(tcp),
    fileAccess: createNodeFileAccess(),
    wifiAddress: async () => wifiAddress,
    randomBytes,
  });
  const app = await openApp({ shareFile: (refId) => shareFile(refId) });
  const shareFile = startStreaming({
    ...app,
    streamServer,
    timings: standardTimings,
    system: { on() {}, canRunInBackground: true },
    locate: async (name) => ({ uri: pathToFileURL(mediaFile(name)).href, mimeType: 'video/mp4' }),
  });
  const began = [];
  app.session.on('began', ({ refId }) => began.push(refId));

  function setWifi(next) {
    if (wifiAddress) changeAddress('delete', wifiAddress);
    if (next) changeAddress('add', next);
    app.phone.setWifi((wifiAddress = next));
  }
  return { ...app, began, setWifi, faults: tcp.native.faults };
}

const survivesOutage = (castable, comesBackAt) => async (room) => {
  const { session, shows, setWifi, faults } = await openPhone(room);
  const media = castable(room);
  session.cast({ media, startSec: 200 });
  await shows({ state: 'playing', positionSec: from(201) });
  setWifi(null);
  await shows({ state: 'error', errorCode: 'noWifi' });
  const address = comesBackAt ?? room.address;
  setWifi(address);

  const isReachable = (cast) => media.sourceType === 'web' || cast.url?.includes(`//${address}:`);
  const { cast } = await shows({ state: 'playing', positionSec: from(201), cast: isReachable });
  if (media.sourceType === 'file') {
    // Too far for the TV to have buffered.
    session.seek(500);
    await room.tvShows({ state: 'PLAYING', uri: cast.url, position: from(502) });
  }
  session.pause();
  await room.tvShows({ state: 'PAUSED_PLAYBACK', uri: cast.url });
  assert.deepEqual(faults, []);
};

const webFilm = ({ url }) => linkTo(url('film.mp4'));
const ownFilm = () => fileNamed('film.mp4');

/** Which packets are lost is left to chance, so the benchmark runs this one and counts. */
export const LOSSY_QUEUE = 'plays a whole queue of web videos and files with 10% of the packets lost';

export const scenarios = {
  async [LOSSY_QUEUE](room) {
    const { session, queue, shows, faults } = await openPhone(room);
    const items = range(6).map((at) => (at % 2 ? fileNamed('clip.mp4', 4) : linkTo(room.url(`clip.mp4?${at}`), 4)));
    const finished = new Map();
    session.store.subscribe(({ cast }) => cast?.endedBy === 'finished' && finished.set(cast.item.id, cast.item.refId));
    const mend = losePackets(10);
    session.cast({ media: items[0] });
    queue.add(items.slice(1));

    for (const at of range(items.length)) {
      await shows({ playback: (playback) => playback !== 'loading' || finished.size > at });
      await shows({ cast: () => finished.size > at });
    }
    assert.deepEqual([[...finished.values()], faults], [items.map(({ refId }) => refId), []]);
    assert.ok(mend() > 0);
  },

  async 'rejoins on Retry after a 20 s cut in mid-film'(room) {
    const { session, shows, began, now } = await openPhone(room);
    session.cast({ media: webFilm(room), startSec: 200 });
    await shows({ state: 'playing', positionSec: from(201) });
    const mend = losePackets(100);
    await sleep(20_000);
    assert.equal(now().state, 'error');
    mend();
    session.retry();

    await shows({ state: 'playing', positionSec: from(202) });
    session.pause();
    await room.tvShows({ state: 'PAUSED_PLAYBACK', position: from(202) });
    assert.equal(began.length, 1, 'The film was loaded again');
  },

  'rejoins a web video when the Wi-Fi comes back': survivesOutage(webFilm),
  'goes on with a file when the Wi-Fi comes back': survivesOutage(ownFilm),
  'goes on with a file when the phone comes back at another address': survivesOutage(ownFilm, NEW_ADDRESS),
};
