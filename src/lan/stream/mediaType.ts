import mimeTypes from 'mime';

/** Where the registry has no extension, or puts one first that TVs do not know. */
const USUAL_EXTENSIONS: Record<string, string> = {
  'audio/aac': 'aac',
  'audio/flac': 'flac',
  'audio/mpeg': 'mp3',
  'audio/ogg': 'ogg',
  'video/quicktime': 'mov',
};

/** A type can come with a file from elsewhere, and ends up in a header. */
export const cleanMime = (mime: string) =>
  /^([\w.+-]+\/[\w.+-]+) *(;|$)/.exec(mime.trim().toLowerCase())?.[1] ?? 'application/octet-stream';

/** Some TVs judge a link by its extension alone. */
export function extensionFor(uri: string, mime: string): string {
  const own = /\.([a-z\d]{1,5})$/.exec(uri.toLowerCase())?.[1];
  if (own && mimeTypes.getType(own) === mime) return own;
  return USUAL_EXTENSIONS[mime] ?? mimeTypes.getExtension(mime) ?? own ?? 'bin';
}
