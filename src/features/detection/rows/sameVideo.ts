import { formatOfPath, withoutQuery } from '../../../shared/videoFormats';
import { heightOfLabel } from '../reading/words';

/** Parameters that say how a video is fetched, never which. */
const INCIDENTAL = /^(_|_hls_\w+|cmcd|cb|cache_?bust\w*|nocache|rnd|rand\w*|range|byte\w+|utm_\w+|download|dl)=/i;
/** Parameters that usually only sign a link. */
const SIGNING =
  /^(\w*(token|signature|expires?|session\w*)|sig|exp|e|h|hash|hmac|md5|st|t|ts|time\w*|auth\w*|policy|key-[\w-]*id|x-(amz|goog)-[\w-]+|hdn\w+)=/i;
const QUALITY =
  /([_./-])(\d{3,4}x\d{3,4}|\d{3,4}p\d{0,2}|\d{3,5}k|240|360|480|540|720|1080|1440|2160|[uf]?hd|sd|[hl]q|high|medium|low|4k)(?=[_./-])/gi;

function without(url: string, ...unwanted: RegExp[]) {
  const path = withoutQuery(url);
  const parameters = url.slice(path.length + 1).split('&');
  const kept = parameters.filter((parameter) => !unwanted.some((names) => names.test(parameter)));
  return { path: path.replace(/^https?:/, ''), query: kept.sort().join('&') };
}

/** Equal for URLs that are certainly one video. */
export function exactKey(url: string): string {
  const { path, query } = without(url, INCIDENTAL);
  return `${path}?${query}`;
}

/** Equal for URLs that differ only in their signature. A path that names no file leaves the query to tell. */
function unsignedKey(url: string): string {
  if (!formatOfPath(url)) return exactKey(url);
  const { path, query } = without(url, INCIDENTAL, SIGNING);
  return `${path}?${query}`;
}

/** Equal for URLs that differ only in signature, quality or container, and so are probably one video. */
export function familyKey(url: string): string {
  if (!formatOfPath(url)) return exactKey(url);
  return unsignedKey(url).replace(
    /^(\/\/[^/]*)([^?]*)/,
    (_, host: string, path: string) => host + path.replace(QUALITY, '').replace(/\.\w+$/, ''),
  );
}

/** Whether `requested` is the URL `named`, to which a player may have added parameters or a fresh signature. */
export function isRequestFor(requested: string, named: string): boolean {
  const parametersOf = (url: string) => unsignedKey(url).split(/[?&]/);
  const given = parametersOf(requested);
  return parametersOf(named).every((parameter) => !parameter || given.includes(parameter));
}

export const heightInName = (url: string) =>
  heightOfLabel(
    withoutQuery(url)
      .replace(/^.*?\/\/[^/]*/, '')
      .match(QUALITY)
      ?.pop(),
  );
