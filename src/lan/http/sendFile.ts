import parseRange from 'range-parser';
import type { FileAccess, FileReading } from '../../ports/fileAccess';
import { respondWithText, type Exchange, type ResponseHeaders } from './exchange';

const READ_BYTES = 256 * 1024;
const UNSATISFIABLE = -1;
const MALFORMED = -2;

/** A malformed header and a request for several ranges both get the whole file, as HTTP allows. */
function rangeOf(header: string, sizeBytes: number) {
  if (!/^bytes=/i.test(header)) return 'whole';
  // The parser refuses a suffix longer than the file, which means all of it.
  const clamped = header.replace(/=-(\d+)$/, (_, length: string) => `=-${Math.min(Number(length), sizeBytes)}`);
  const ranges = parseRange(sizeBytes, clamped, { combine: true });
  if (ranges === UNSATISFIABLE) return 'unsatisfiable';
  return (ranges !== MALFORMED && ranges.length === 1 && ranges[0]) || 'whole';
}

async function* readPart(file: FileReading, start: number, length: number) {
  for (let done = 0; done < length;) {
    const chunk = await file.read(start + done, Math.min(READ_BYTES, length - done));
    if (chunk.length === 0) throw new Error('The file became shorter while it was being sent');
    done += chunk.length;
    yield chunk;
  }
}

function sendPart(exchange: Exchange, file: FileReading, headers: ResponseHeaders) {
  const { sizeBytes } = file;
  const range = rangeOf(exchange.headers.range ?? '', sizeBytes);
  if (range === 'unsatisfiable') {
    return respondWithText(exchange, 416, { ...headers, 'Content-Range': `bytes */${sizeBytes}` });
  }
  if (range === 'whole') {
    return exchange.respond(200, { ...headers, 'Content-Length': sizeBytes }, readPart(file, 0, sizeBytes));
  }
  const length = range.end - range.start + 1;
  const part = { 'Content-Length': length, 'Content-Range': `bytes ${range.start}-${range.end}/${sizeBytes}` };
  return exchange.respond(206, { ...headers, ...part }, readPart(file, range.start, length));
}

/** Answers a GET or HEAD with a local file, or the range of it that was asked for. */
export async function sendFile(exchange: Exchange, fileAccess: FileAccess, uri: string, headers: ResponseHeaders) {
  const file = await fileAccess.openForReading(uri).catch(() => null);
  if (!file) return respondWithText(exchange, 404);
  try {
    await sendPart(exchange, file, { ...headers, 'Accept-Ranges': 'bytes' });
  } finally {
    await file.close();
  }
}
