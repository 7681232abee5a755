import { randomBytes } from 'node:crypto';
import path from 'node:path';
import express, { Router, type RequestHandler } from 'express';
import { clipsOf, films, trailer, type Delivery, type Film } from './films';
import { embedPage, festivalPage, filmPage, homePage, notFoundPage, offerPage } from './pages';
import { players, type Links } from './players';
import { livePlaylist, masterPlaylist, mediaFolder, segmentsOf, wholePlaylist } from './playlists';

export interface SiteState {
  validTokens: Set<string>;
  /** By slug. Either way, the film's own video is gone. */
  withdrawn: Map<string, 'takenDown' | 'replaced'>;
  embedOrigin: string;
}

const memberCookie = 'member=yes';
const repository = path.join(__dirname, '../..');

function filmShowing(state: SiteState, clip: string, ...deliveries: Delivery[]): Film | undefined {
  return films.find(
    (film) => clipsOf(film).includes(clip) && deliveries.includes(film.delivery) && !state.withdrawn.has(film.slug),
  );
}

function fileRoutes(state: SiteState): Router {
  const sendClip =
    (...deliveries: Delivery[]): RequestHandler<{ clip: string }> =>
    ({ params: { clip } }, response, next) => {
      if (clip !== trailer.clip && !filmShowing(state, clip, ...deliveries)) return next();
      response.sendFile(`${clip}.mp4`, { root: mediaFolder });
    };
  return Router()
    .use('/signed/:token', ({ params }, response, next) => {
      if (state.validTokens.has(params.token)) next();
      else response.status(403).type('text').send('This link has expired.');
    })
    .use('/members', ({ headers }, response, next) => {
      if (headers.cookie?.includes(memberCookie) || headers.referer?.startsWith(`http://${headers.host}/`)) next();
      else response.status(403).type('text').send('This film plays only on its own page.');
    })
    .get('/media/:clip.mp4', sendClip('file', 'embed'))
    .get('/signed/:token/:clip.mp4', sendClip('signed', 'signedOnTap'))
    .get('/members/:clip.mp4', sendClip('membersOnly'));
}

function streamRoutes(state: SiteState): Router {
  const onAirSince = Date.now();
  return Router()
    .use('/:clip', ({ params }, response, next) => {
      response.set('Access-Control-Allow-Origin', '*');
      next(filmShowing(state, params.clip, 'hls', 'live') ? undefined : 'router');
    })
    .get('/:clip/master.m3u8', (_, response) => response.type('m3u8').send(masterPlaylist))
    .get('/:clip/360p.m3u8', ({ params: { clip } }, response) => {
      const isLive = filmShowing(state, clip, 'live');
      response.type('m3u8').send(isLive ? livePlaylist(clip, (Date.now() - onAirSince) / 1000) : wholePlaylist(clip));
    })
    .get('/:clip/segment-:index.ts', ({ params: { clip, index } }, response, next) => {
      const segments = segmentsOf(clip);
      const bytes = segments[Number(index) % segments.length]?.byterange;
      if (!bytes) return next();
      const part = { start: bytes.offset, end: bytes.offset + bytes.length - 1 };
      response.type('video/mp2t').sendFile(`${clip}.m2t`, { root: mediaFolder, ...part });
    });
}

function pageRoutes(state: SiteState): Router {
  const links: Links = {
    embedOrigin: () => state.embedOrigin,
    sign(clip) {
      const token = randomBytes(16).toString('hex');
      state.validTokens.add(token);
      return `/signed/${token}/${clip}.mp4`;
    },
  };
  const listed = () => films.filter(({ slug }) => state.withdrawn.get(slug) !== 'takenDown');
  const screensOf = (film: Film) =>
    state.withdrawn.has(film.slug)
      ? [players.signed(trailer.clip, links)]
      : clipsOf(film).map((clip) => players[film.delivery](clip, links));

  return Router()
    .get('/', (_, response) => response.send(homePage(listed())))
    .get('/festival', (_, response) => response.send(festivalPage))
    .get('/offer', (_, response) => response.send(offerPage))
    .post('/tickets/:clip', ({ params }, response) => response.json({ src: links.sign(params.clip) }))
    .get('/embed/:clip', ({ params: { clip } }, response, next) => {
      const film = filmShowing(state, clip, 'embed');
      if (!film) return next();
      response.send(embedPage(film, players.file(clip, links)));
    })
    .get('/:slug', ({ params }, response, next) => {
      const film = listed().find(({ slug }) => slug === params.slug);
      if (!film) return next();
      if (film.delivery === 'membersOnly') response.set('Set-Cookie', `${memberCookie}; Path=/members; HttpOnly`);
      response.send(filmPage(film, screensOf(film)));
    });
}

export function createSiteApp(state: SiteState) {
  return express()
    .use('/static', express.static(path.join(__dirname, 'static')))
    .use('/fonts', express.static(path.join(repository, 'assets/fonts')))
    .get('/static/hls.js', (_, response) =>
      response.sendFile(require.resolve('hls.js/dist/hls.min.js'), { dotfiles: 'allow' }),
    )
    .get('/posters/:clip.jpg', ({ params }, response) => response.sendFile(`${params.clip}.jpg`, { root: mediaFolder }))
    .use((_, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    })
    .use('/streams', streamRoutes(state))
    .use(fileRoutes(state), pageRoutes(state))
    .use((_, response) => response.status(404).send(notFoundPage));
}
