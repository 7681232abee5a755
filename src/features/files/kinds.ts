import mime from 'mime';
import { splitName } from './names';
import type { FileKind } from './records';

const UNKNOWN_TYPE = 'application/octet-stream';

const PHOTO = /^image\/(jpe?g|png|gif|webp|bmp|hei[cf]|avif)$/;
const NOT_A_RECORDING = /mpegurl|scpls|midi/;

function kindOf(mimeType: string): FileKind {
  if (PHOTO.test(mimeType)) return 'photo';
  if (NOT_A_RECORDING.test(mimeType)) return 'other';
  if (mimeType.startsWith('video/')) return 'video';
  return mimeType.startsWith('audio/') ? 'audio' : 'other';
}

interface FileType {
  kind: FileKind;
  mimeType: string;
  /** What players need the stored file to end in: ".mp4", or ''. */
  extension: string;
}

/** The extension decides when it is one of media, since senders often declare a type that says nothing. */
export function typeOf(name: string, declaredType?: string | null): FileType {
  const extension = splitName(name).extension.toLowerCase();
  const named = mime.getType(extension) ?? UNKNOWN_TYPE;
  const declared = declaredType?.split(';')[0]?.trim().toLowerCase() || UNKNOWN_TYPE;

  if (kindOf(named) !== 'other') {
    // A WebM, MP4 or 3GP may hold only sound.
    const mimeType = declared === named.replace('video/', 'audio/') ? declared : named;
    return { kind: kindOf(mimeType), mimeType, extension };
  }
  if (kindOf(declared) === 'other')
    return { kind: 'other', mimeType: named === UNKNOWN_TYPE ? declared : named, extension };
  return { kind: kindOf(declared), mimeType: declared, extension: extensionFor(declared) };
}

/** Where the first registered extension is not one that players know. */
const usualExtensions: Record<string, string> = {
  'audio/mpeg': 'mp3',
  'audio/aac': 'aac',
  'audio/flac': 'flac',
  'video/quicktime': 'mov',
};

function extensionFor(mimeType: string): string {
  const extension = usualExtensions[mimeType] ?? mime.getExtension(mimeType);
  return extension ? `.${extension}` : '';
}
