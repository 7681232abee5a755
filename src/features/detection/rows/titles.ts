import { attempt } from 'es-toolkit/util/attempt';
import { compact } from 'es-toolkit/array/compact';
import { formatOfPath, withoutQuery } from '../../../shared/videoFormats';
import { hostOf } from '../links/urls';
import type { Evidence, Setting } from '../reading/clue';
import { plainLine, telling } from '../reading/words';
import type { RankedVideo } from './rank';

const SEPARATOR = /( (?:[|·•»–—/-]|::) )/;
const STOCK_NAME = /^(index|master|playlist|manifest|main|chunklist|prog|hls|dash|\d+p)\b/i;

/** A number or a hash, which tells a viewer nothing. */
const OPAQUE_NAME = /^[\d_-]+$|[\da-f]{12}|(\d[a-z]+){3}/i;

const squeezed = (text = '') => text.toLowerCase().replace(/[\s.'’-]/g, '');

/** "How tides work | Coast Channel" without the site's name. */
function withoutSite(title: string, { siteName }: Setting, headings: string[], pageUrl: string): string {
  const pieces = title.split(SEPARATOR);
  if (pieces.length === 1 || headings.includes(title)) return title;
  const host = hostOf(pageUrl).replace(/^www\./, '');
  const siteNames = compact([siteName, host, ...host.split('.').slice(0, -1)].map(squeezed));
  if (siteNames.includes(squeezed(pieces.at(-1)))) return pieces.slice(0, -2).join('');
  if (siteNames.includes(squeezed(pieces[0]))) return pieces.slice(2).join('');

  const starts = pieces.map((_, index) => pieces.slice(0, index).join(''));
  const ends = pieces.map((_, index) => pieces.slice(index).join(''));
  const repeated = [...starts, ...ends, ...pieces].find((part) => headings.includes(part));
  // A dash is as often part of a title, but a bar is not.
  return repeated ?? title.replace(/ [|·•»] [^|·•»]*$/, '');
}

function titleOfPage(setting: Setting, nearHeading: string | undefined, pageUrl: string) {
  const headings = compact([nearHeading, setting.heading]);
  const given = compact([setting.declaredTitle, setting.documentTitle]);
  const names = [...given.map((title) => withoutSite(title, setting, headings, pageUrl)), ...headings];
  const isSite = (name: string) => squeezed(name) === squeezed(setting.siteName);
  return names.find((name) => telling(name) && !isSite(name)) ?? (setting.isTop ? names[0] : undefined);
}

function titleOfFile(url: string) {
  if (!formatOfPath(url)) return undefined;
  const steps = withoutQuery(url)
    .replace(/\.\w+$/, '')
    .split('/')
    .slice(3)
    .slice(-3)
    .reverse();
  const name = steps.find((step) => !STOCK_NAME.test(step)) ?? '';
  return telling((attempt(() => decodeURIComponent(name))[1] ?? name).replace(/[_+]+/g, ' '));
}

/** A name that the page gave to this very video. */
function ownTitle({ clues, players }: RankedVideo) {
  const from = (...vias: string[]) => clues.filter(({ via }) => vias.includes(via));
  // Beside a player, a link to the same file says "Save a copy" or the like.
  const links = players.length > 0 ? [] : from('link');
  return [...from('metadata'), ...players, ...from('data', 'message'), ...links].find(({ title }) => title)?.title;
}

const headingOf = ({ players, clues }: RankedVideo) => [...players, ...clues].find((one) => one.heading)?.heading;

/** A title for each video. The page's own title goes to its main video only. */
export function titlesOf(videos: RankedVideo[], { top, embeds }: Evidence, pageUrl: string): string[] {
  const onPage = videos.filter(({ clues }) => clues.some(({ via }) => via !== 'direct'));
  const [main] = onPage;
  const isPeer = ({ role, players }: RankedVideo) =>
    role === main?.role && players.length > 0 === !!main?.players.length;
  const isAlone = onPage.filter(isPeer).length === 1;
  const settingOf = ({ players, clues }: RankedVideo) => (players[0] ?? clues[0])?.setting ?? top;
  const headings = videos.map((video) => headingOf(video) ?? embeds.get(settingOf(video))?.heading);

  return videos.map((video, index) => {
    const setting = settingOf(video);
    const heading = headings[index];
    const ownHeading = headings.indexOf(heading) === index ? heading : undefined;
    const pageTitle = titleOfPage(top, heading, pageUrl);
    const frameTitle = setting.isTop ? undefined : titleOfPage(setting, undefined, pageUrl);
    const embedTitle = (setting.declaredTitle && frameTitle) ?? embeds.get(setting)?.title;
    const fileTitle = titleOfFile(video.link.url);
    const caption = video.players[0]?.caption ?? embeds.get(setting)?.caption;
    const place = onPage.indexOf(video) + 1;
    const isWhatPageIsAbout = video === main && (isAlone || video.clues.some(({ via }) => via === 'metadata'));
    const fallbacks = isWhatPageIsAbout
      ? [pageTitle, frameTitle, fileTitle]
      : [
          ownHeading !== setting.heading && ownHeading,
          caption,
          ownHeading,
          frameTitle,
          video === main && pageTitle,
          !OPAQUE_NAME.test(fileTitle ?? '') && fileTitle,
          place > 0 && pageTitle && plainLine(`${pageTitle} (${place})`),
          fileTitle,
        ];
    return compact([ownTitle(video), embedTitle, ...fallbacks])[0] ?? hostOf(video.link.url);
  });
}
