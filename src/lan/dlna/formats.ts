import { uniq } from 'es-toolkit/array/uniq';

const MAX_FORMATS = 400;
const MEDIA_TYPE = /^[\w.+-]{1,30}\/[\w.+*-]{1,80}$/;

/** Each row is one format, as different makers spell it. */
const SPELLINGS = [
  ['video/x-matroska', 'video/matroska', 'video/x-mkv'],
  ['video/x-msvideo', 'video/avi', 'video/x-avi', 'video/msvideo'],
  ['video/mp4', 'video/x-m4v', 'video/mpeg4'],
  ['application/vnd.apple.mpegurl', 'application/x-mpegurl'],
  ['audio/mp4', 'audio/x-m4a', 'audio/m4a'],
  ['audio/aac', 'audio/x-aac', 'audio/vnd.dlna.adts'],
  ['audio/mpeg', 'audio/mp3'],
  ['audio/flac', 'audio/x-flac'],
  ['audio/wav', 'audio/x-wav', 'audio/wave'],
];

/** The MIME types in a GetProtocolInfo `Sink`. For a renderer that claims everything, just `*`. */
export function parseFormats(sink = ''): string[] {
  const types = sink
    .split(',')
    .map((entry) => entry.trim().split(/[:;]/))
    .flatMap(([protocol, , type]) => (protocol === 'http-get' && type ? [type] : []));
  if (types.includes('*') || types.includes('*/*')) return ['*'];
  return uniq(types.filter((type) => MEDIA_TYPE.test(type))).slice(0, MAX_FORMATS);
}

export const hasNoPicture = (formats: string[]) =>
  formats.length > 0 && !formats.some((type) => /^(video\/|\*)/i.test(type));

/** TVs refuse a format that they play if it goes by another name than theirs. */
export function spellForTv(mime: string, formats: string[]): string {
  const wanted = mime.toLowerCase();
  const candidates = [wanted, ...(SPELLINGS.find((row) => row.includes(wanted)) ?? [])];
  return candidates.flatMap((name) => formats.filter((format) => format.toLowerCase() === name))[0] ?? mime;
}
