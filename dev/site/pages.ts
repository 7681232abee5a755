import { clipsOf, films, type Film } from './films';

const siteName = 'Open Films';
const posterOf = (film: Film) => `/posters/${clipsOf(film)[0]}.jpg`;

function lengthOf({ delivery, durationSec, episodes }: Film): string {
  if (delivery === 'live') return '<b class="live">Live</b>';
  if (episodes) return `${episodes.length} episodes`;
  return durationSec < 60 ? `${durationSec} sec` : `${Math.round(durationSec / 60)} min`;
}

const details = (film: Film) => `<p class="details">${film.genre} · ${lengthOf(film)}</p>`;

const document = (title: string, body: string, head = '') => `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>${head}
  <link rel="icon" href="/static/icon.svg">
  <link rel="stylesheet" href="/static/site.css">
</head>
<body>${body}</body>
</html>`;

const framed = (content: string) => `
  <header>
    <a class="brand" href="/"><img src="/static/icon.svg" alt="">${siteName}</a>
    <nav><a href="/harbour">Live</a><a href="/festival">Festival</a></nav>
  </header>
  <main>${content}</main>
  <footer>Quiet films about far places, free to watch.</footer>`;

const card = (film: Film) =>
  `<a class="card" href="/${film.slug}"><img src="${posterOf(film)}" alt="" loading="lazy"><h3>${film.title}</h3>${details(film)}</a>`;

const shelf = (heading: string, shown: Film[]) =>
  `<section><h2>${heading}</h2><div class="grid">${shown.map(card).join('')}</div></section>`;

const hero = (film: Film) => `
  <a class="hero" href="/${film.slug}">
    <img src="${posterOf(film)}" alt="">
    <div><p class="eyebrow">Film of the week</p><h1>${film.title}</h1><span class="button">Watch now</span></div>
  </a>`;

export const homePage = ([featured, ...others]: Film[]) =>
  document(siteName, framed((featured ? hero(featured) : '') + shelf('Now showing', others)));

export function filmPage(film: Film, screens: string[]): string {
  const about = `<section class="about"><h1>${film.title}</h1>${details(film)}<p>${film.synopsis}</p></section>`;
  const episode = (screen: string, index: number) =>
    `<div class="screen">${screen}</div><p class="episode"><b>Part ${index + 1}</b> ${film.episodes?.[index]}</p>`;
  const feature = screens.length > 1 ? screens.map(episode).join('') : `<div class="screen">${screens.join('')}</div>`;
  const next = films.indexOf(film) + 1;
  const head = `
  <meta property="og:site_name" content="${siteName}">
  <meta property="og:title" content="${film.title}">
  <meta property="og:image" content="${posterOf(film)}">`;
  const more = shelf('Watch next', [...films, ...films].slice(next, next + 4));
  return document(film.title, framed(feature + about + more), head);
}

export const embedPage = (film: Film, player: string) => document(film.title, `<div class="screen">${player}</div>`);

export const festivalPage = document(
  'Open Air Festival',
  framed(`
  <section class="about">
    <p class="eyebrow">Three nights in August</p>
    <h1>Open Air Festival</h1>
    <p>Every film on this site, on a bedsheet the size of a barn. Bring a blanket.</p>
    <div class="actions">
      <button class="button" onclick="window.open('/offer', 'offer', 'width=360,height=480')">Win tickets</button>
      <a class="button quiet" href="openfilms://festival">Open in our app</a>
      <a class="button quiet" href="/valley" target="_blank">Watch the opening film</a>
    </div>
  </section>
  ${shelf('On the programme', films.slice(0, 4))}
  <script>addEventListener('load', () => window.open('/offer'));</script>`),
);

const notice = (title: string, text: string) =>
  document(
    title,
    framed(`
  <div class="screen"><img src="/posters/last-light.jpg" alt=""></div>
  <section class="about">
    <h1>${title}</h1><p>${text}</p>
    <div class="actions"><a class="button" href="/">See what’s showing</a></div>
  </section>`),
  );

export const offerPage = notice('Everyone wins', 'The festival is free, so there are no tickets to give away.');
export const notFoundPage = notice('Page not found', 'This film has finished its run, or the address is mistyped.');
