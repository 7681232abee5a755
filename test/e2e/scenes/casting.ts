import { homeTvs } from '../support/fixture';
import { entryFor, longTitle, someEvenings } from '../support/historyEntries';
import { film, playQueue } from '../support/queued';
import { button, remoteShows } from '../support/watching';

const sees = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
const tvWith = (quirks) => [{ ...homeTvs.livingRoom, quirks }];

const picker = (name, setup, text, then = async () => {}) => ({
  name: `picker ${name}`,
  setup,
  async arrange(world) {
    await button(world.page, 'Not connected').click();
    await then(world);
    await sees(world.page, text);
  },
});

const evening = (site) => ['valley', 'northern-passage', 'hedgerow'].map((slug) => film(site, slug));

const remote = (name, text, { setup = {}, queue = evening, history = () => [], then = async () => {} } = {}) => ({
  name,
  setup: { seedsFirst: true, ...setup },
  async arrange(world) {
    await playQueue(world, queue(world.site), { history: history(world.site) });
    await then(world);
    await sees(world.page, text);
  },
});

const fullHouse = [
  ...Object.values(homeTvs),
  {
    name: 'Kitchen speaker beside the window, under the shelf of cookery books',
    model: 'Chime Mini',
    protocols: ['cast'],
    quirks: { audioOnly: true },
  },
];

export const scenes = [
  { name: 'first launch', arrange: ({ page }) => sees(page, 'Connect your TV') },
  {
    name: 'storage that will not open',
    setup: { launch: false, repository: { readAll: () => Promise.reject(new Error('disk I/O error')) } },
    arrange: ({ page, host }) => page.goto(host.appUrl).then(() => sees(page, "couldn't open its storage")),
  },
  remote('now playing', 'Continue watching', {
    history: someEvenings,
    async then({ app, page }) {
      await remoteShows(page, 'Playing');
      await app.openTab('Cast');
    },
  }),

  picker('list', { tvs: fullHouse }, 'Speaker'),
  picker('empty', { tvs: [], timings: { scanMs: 300 } }, 'No TVs found'),
  picker('failed connect', { timings: { scanMs: 500, commandMs: 1000 } }, 'Retry', async ({ page, tv }) => {
    await button(page, /^Living Room/).waitFor();
    tv.setCondition('unplugged');
    await button(page, /^Living Room/).click();
  }),
  picker('address', {}, 'Enter four numbers', async ({ page }) => {
    await button(page, /^Add by address/).click();
    await button(page, 'Connect').click();
  }),

  { name: 'remote with no TV', arrange: ({ app }) => app.openTab('Remote') },
  remote('remote resumed', /^Playing$/, { history: (site) => [entryFor(site, 'valley')] }),
  remote('remote with long titles on a limited TV', "can't skip", {
    setup: {
      tvs: [
        {
          ...homeTvs.bedroom,
          name: 'The big television in the living room',
          quirks: { cannotSeek: true, fixedVolume: true },
        },
      ],
    },
    queue: (site) => ['valley', 'hedgerow'].map((slug) => film(site, slug, { title: longTitle, posterUrl: null })),
  }),
  remote('remote loading', 'Check your TV', {
    setup: { tvs: tvWith({ loadsForever: true }), timings: { slowStartMs: 500, playbackStartMs: 600_000 } },
  }),
  remote('remote failure', 'Try Google Cast', {
    setup: { tvs: [{ ...homeTvs.den, quirks: { formats: [], strictMetadata: true } }] },
  }),
  remote('queue menu', 'Move up', { then: ({ page }) => button(page, /^More for A Year/).click() }),
];

export const variants = [
  { name: 'no Wi-Fi', setup: { hasWifi: false }, arrange: ({ page }) => sees(page, 'No Wi-Fi') },
  picker('mirroring only', { tvs: tvWith({ mirrorOnly: true }) }, 'Screen mirroring only'),
  picker('denied', { permissions: { localNetwork: 'denied' } }, 'Discovery is blocked'),
  picker('no Wi-Fi', { hasWifi: false }, 'Choose a TV'),
  { name: 'remote ready', arrange: ({ app }) => app.connect().then(() => app.openTab('Remote')) },
  remote('remote live', /^Playing$/, {
    queue: (site) => [
      film(site, 'harbour', {
        mediaUrl: `${site.url}/streams/harbour/master.m3u8`,
        mediaType: 'hls',
        mimeType: 'application/vnd.apple.mpegurl',
      }),
    ],
  }),
  remote('remote lost TV', 'Lost touch', {
    setup: { timings: { pollMs: 200 } },
    then: ({ page, tv }) => remoteShows(page, 'Playing').then(() => tv.setCondition('unplugged')),
  }),
];
