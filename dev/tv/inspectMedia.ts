import { memoize, range, sumBy } from 'es-toolkit';
import { Parser } from 'm3u8-parser';
import { download, LoadError, type Download, type DownloadOptions } from './download';

export interface MediaInfo {
  kind: 'video' | 'audio' | 'photo';
  /** Null for a photo, a live stream, or a file that does not state it. */
  durationSec: number | null;
  isLive: boolean;
  acceptsRanges: boolean;
  /** Of the first response, with lower-case names. */
  headers: Record<string, string>;
  /** `allowsCors` holds when every playlist and the first segment had an Access-Control-Allow-Origin header. */
  hls: { segmentFormat: 'ts' | 'fmp4' | 'audio'; allowsCors: boolean } | null;
}

type Contents = Omit<MediaInfo, 'headers' | 'acceptsRanges'>;

const blockBytes = 1024 * 1024;
const maxBlocks = 24;
const tsSyncByte = 0x47;
const photoSignature = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

const openingOf = ({ bytes }: Download) => bytes.toString('latin1', 0, 16);
const isPlaylist = (part: Download) => openingOf(part).includes('#EXTM3U');

function parsePlaylist(part: Download) {
  if (!isPlaylist(part)) throw new LoadError('notMedia');
  const parser = new Parser();
  parser.push(part.bytes.toString());
  parser.end();
  return parser.manifest;
}

async function inspectHls(first: Download, options: DownloadOptions): Promise<Contents> {
  const follow = (uri: string, from: Download) => download(new URL(uri, from.url).href, 0, blockBytes, options);
  const variant = parsePlaylist(first).playlists?.[0];
  const playlist = variant ? await follow(variant.uri, first) : first;
  const { segments, endList } = parsePlaylist(playlist);
  const opening = endList ? segments[0] : segments.at(-1);
  if (!opening) throw new LoadError('notMedia');
  const segment = await follow(opening.uri, playlist);
  const segmentFormat = opening.map ? 'fmp4' : opening.key || segment.bytes[0] === tsSyncByte ? 'ts' : 'audio';
  const allowsCors = [first, playlist, segment].every(({ headers }) => 'access-control-allow-origin' in headers);
  return {
    kind: segmentFormat === 'audio' ? 'audio' : 'video',
    durationSec: endList ? sumBy(segments, ({ duration }) => duration) : null,
    isLive: !endList,
    hls: { segmentFormat, allowsCors },
  };
}

/** As much of a Blob as the parser reads. Only the blocks that it touches are fetched. */
function remoteBlob(first: Download, options: DownloadOptions): Blob {
  const size = first.totalBytes ?? first.bytes.length;
  const block = memoize(async (index: number): Promise<Buffer> => {
    if (index === 0) return first.bytes;
    if ((first.acceptsRanges ? block.cache.size : index) >= maxBlocks) throw new LoadError('notMedia');
    return (await download(first.url, index * blockBytes, blockBytes, options)).bytes;
  });
  async function read(start: number, end: number) {
    const indexes = range(Math.floor(start / blockBytes), Math.ceil(end / blockBytes));
    const parts = indexes.map(async (index) =>
      (await block(index)).subarray(Math.max(0, start - index * blockBytes), end - index * blockBytes),
    );
    return new Uint8Array(Buffer.concat(await Promise.all(parts))).buffer;
  }
  return { size, type: '', slice: (start = 0, end = size) => ({ arrayBuffer: () => read(start, end) }) } as Blob;
}

async function inspectFile(first: Download, options: DownloadOptions): Promise<Contents> {
  if (photoSignature.test(openingOf(first))) return { kind: 'photo', durationSec: null, isLive: false, hls: null };
  const isLive = first.totalBytes === null && first.bytes.length === blockBytes;
  const mayScanWhole = (first.totalBytes ?? 0) < (maxBlocks - 1) * blockBytes;
  // A static import would be compiled to require(), under which this ES module finds none of its parsers.
  const { parseBlob } = await import('music-metadata');
  try {
    const { format } = await parseBlob(remoteBlob(first, options), { duration: mayScanWhole, skipCovers: true });
    if (!format.hasVideo && !format.hasAudio) throw new LoadError('notMedia');
    const durationSec = (!isLive && format.duration) || null;
    return { kind: format.hasVideo ? 'video' : 'audio', durationSec, isLive, hls: null };
  } catch (error) {
    throw error instanceof LoadError ? error : new LoadError('notMedia');
  }
}

/** Judges a link by its bytes, not by its name or Content-Type. Rejects with a `LoadError`. */
export async function inspectMedia(url: string, options: DownloadOptions): Promise<MediaInfo> {
  const first = await download(url, 0, blockBytes, options);
  const contents = await (isPlaylist(first) ? inspectHls : inspectFile)(first, options);
  return { ...contents, headers: first.headers, acceptsRanges: first.acceptsRanges };
}
