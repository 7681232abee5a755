import { sumBy } from 'es-toolkit';
import { Parser } from 'm3u8-parser';
import { mediaInfoFactory, type MediaInfo as FileParser } from 'mediainfo.js';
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
const idleParsers: FileParser[] = [];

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

/** Fetches only the blocks that the parser asks for, and gives up on the rest after a few. */
async function readTracks(first: Download, options: DownloadOptions) {
  let blocksRead = 0;
  async function read(length: number, start: number) {
    if (start < first.bytes.length) return first.bytes.subarray(start, start + length);
    const cost = first.acceptsRanges ? ++blocksRead : start / blockBytes;
    if (length === 0 || cost > maxBlocks) return new Uint8Array();
    return (await download(first.url, start, length, options)).bytes;
  }
  const parser = idleParsers.pop() ?? (await mediaInfoFactory({ chunkSize: blockBytes }));
  const { media } = await parser.analyzeData(first.totalBytes ?? first.bytes.length, read);
  idleParsers.push(parser);
  return media?.track ?? [];
}

async function inspectFile(first: Download, options: DownloadOptions): Promise<Contents> {
  if (photoSignature.test(openingOf(first))) return { kind: 'photo', durationSec: null, isLive: false, hls: null };
  const tracks = await readTracks(first, options);
  const video = tracks.find((track) => track['@type'] === 'Video');
  const main = video ?? tracks.find((track) => track['@type'] === 'Audio');
  if (!main) throw new LoadError('notMedia');
  const isLive = first.totalBytes === null && first.bytes.length === blockBytes;
  const statedSec = main.Duration ?? tracks.find((track) => track['@type'] === 'General')?.Duration;
  const durationSec = isLive ? null : (statedSec ?? (main.Format === 'AAC' ? await measureAdts(first) : null));
  return { kind: video ? 'video' : 'audio', durationSec, isLive, hls: null };
}

/** Raw AAC states no duration, so the frames of the first block are counted. */
async function measureAdts({ bytes, totalBytes }: Download): Promise<number | null> {
  // A static import would be compiled to require(), under which this ES module finds none of its parsers.
  const { parseBuffer } = await import('music-metadata');
  const { duration } = (await parseBuffer(bytes, undefined, { duration: true })).format;
  return duration ? (duration * (totalBytes ?? bytes.length)) / bytes.length : null;
}

/** Judges a link by its bytes, not by its name or Content-Type. Rejects with a `LoadError`. */
export async function inspectMedia(url: string, options: DownloadOptions): Promise<MediaInfo> {
  const first = await download(url, 0, blockBytes, options);
  const contents = await (isPlaylist(first) ? inspectHls : inspectFile)(first, options);
  return { ...contents, headers: first.headers, acceptsRanges: first.acceptsRanges };
}
