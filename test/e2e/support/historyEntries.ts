import { set, subDays } from 'date-fns';
import { clipsOf, films } from '../../../dev/site/films';

/** A History entry for a film on the sample site. Where the site signs its links, this one is dead. */
export function entryFor(site, slug, { daysAgo = 0, hours = 0, minutes = 0, ...details } = {}) {
  const film = films.find((one) => one.slug === slug);
  const [clip] = clipsOf(film);
  const isLive = film.delivery === 'live';
  return {
    id: slug,
    title: film.title,
    pageUrl: `${site.url}/${slug}`,
    mediaUrl: `${site.url}/${film.delivery.startsWith('signed') ? 'signed/yesterday' : 'media'}/${clip}.mp4`,
    mediaType: 'mp4',
    mimeType: 'video/mp4',
    posterUrl: `${site.url}/posters/${clip}.jpg`,
    durationSec: isLive ? null : film.durationSec,
    isLive,
    segmentFormat: null,
    playedAt: set(subDays(Date.now(), daysAgo), { hours, minutes }).toISOString(),
    lastPositionSec: isLive ? 0 : 250,
    ...details,
  };
}

export const someEvenings = (site) => [
  entryFor(site, 'valley', { hours: 20, minutes: 14 }),
  entryFor(site, 'northern-passage', { hours: 18, minutes: 2, lastPositionSec: 330 }),
  entryFor(site, 'hedgerow', { daysAgo: 1, hours: 21, minutes: 40, lastPositionSec: 95 }),
  entryFor(site, 'night-train', { daysAgo: 1, hours: 19, minutes: 55, lastPositionSec: 420 }),
  entryFor(site, 'harbour', { daysAgo: 1, hours: 8, minutes: 12 }),
  entryFor(site, 'salt-road', { daysAgo: 9, hours: 22, minutes: 5 }),
];

export const longTitle =
  'Valley of the Long Light: nine days of midnight sun on the northern ridge, restored from the original reels (director’s cut)';
