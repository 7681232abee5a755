export const MP4 = 'video/mp4';
export const HLS = 'application/vnd.apple.mpegurl';
export const DASH = 'application/dash+xml';
const WEBM = 'video/webm';
const MATROSKA = 'video/x-matroska';
const QUICKTIME = 'video/quicktime';

// The detector carries this table into every page, where a whole MIME database would not fit.
const byExtension = new Map([
  ['mp4', MP4],
  ['m4v', MP4],
  ['m3u8', HLS],
  ['mpd', DASH],
  ['webm', WEBM],
  ['mkv', MATROSKA],
  ['mov', QUICKTIME],
  ['ogv', 'video/ogg'],
  ['avi', 'video/x-msvideo'],
  ['flv', 'video/x-flv'],
  ['wmv', 'video/x-ms-wmv'],
  ['mpg', 'video/mpeg'],
  ['3gp', 'video/3gpp'],
]);

export const videoExtensions = [...byExtension.keys()];
export const videoFormats = [...new Set(byExtension.values())];

/** How many of a body's first bytes `formatOfBytes` needs. */
export const SNIFF_BYTES = 4096;

export const isStreamFormat = (format: string | undefined) => format === HLS || format === DASH;

export const withoutQuery = (url: string) => url.replace(/[?#][^]*/, '');

/** The same for every segment of a stream, since they differ only by number. */
export const numberless = (url: string) => withoutQuery(url).replace(/\d+/g, '#');

/** The MIME type that the extension of a URL's path promises. */
export function formatOfPath(url: string): string | undefined {
  const path = withoutQuery(url).replace(/^(\w+:)?\/\/[^/]*/, '');
  const name = path.slice(path.lastIndexOf('/') + 1).replace(/;\w+=.*/, '');
  // On a wiki, "File:Clip.webm" is a page about the clip.
  if (/^[^\d:]+:[^:]+$/.test(name)) return undefined;
  return byExtension.get(/.\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '');
}

/** The MIME type meant by a Content-Type, a `type` attribute or a player's own word such as "hls". */
export function formatOfType(declared: string | null | undefined): string | undefined {
  const type = (declared ?? '').replace(/;.*/, '').trim().toLowerCase();
  if (type === 'hls' || type.endsWith('mpegurl')) return HLS;
  if (type === 'dash') return DASH;
  return videoFormats.includes(type) ? type : byExtension.get(type.replace(/^video\/(x-)?/, ''));
}

function formatOfBoxes(head: string): string {
  if (/^.{8}(M4A|M4B|avi[fs]|hei[cx]|m[is]f1)/s.test(head)) return 'part';
  if (!head.includes('mvex')) return head.startsWith('qt', 8) ? QUICKTIME : MP4;
  // A fragmented file stands alone only if it has picture, sound and the media itself.
  return head.includes('vmhd') && head.includes('smhd') && /moof|sidx/.test(head) ? MP4 : 'part';
}

/** The MIME type that a body's first bytes show, or `part` for a segment or a lone track. */
export function formatOfBytes(bytes: Uint8Array): string | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, SNIFF_BYTES));
  if (head.startsWith('ftyp', 4)) return formatOfBoxes(head);
  if (/^(.{4}(styp|moof|sidx|emsg|prft)|G.{187}G.{187}G|ID3|\x1fC\xb6u)/s.test(head)) return 'part';
  if (head.startsWith('\x1aE\xdf\xa3')) {
    if (bytes.length < SNIFF_BYTES && !head.includes('\x1fC\xb6u')) return 'part';
    return head.includes('webm') ? WEBM : MATROSKA;
  }
  const text = head.replace(/^\xef\xbb\xbf/, '').trimStart();
  if (text.startsWith('#') && text.includes('#EXTM3U') && text.includes('#EXT-X-')) return HLS;
  return text.startsWith('<') && /<(\w+:)?MPD[\s>]/.test(text) ? DASH : undefined;
}
