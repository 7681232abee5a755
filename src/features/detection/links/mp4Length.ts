/**
 * Walks the boxes in some bytes of an MP4. It gives the duration if the movie header is among them, and otherwise
 * where the next box begins, since many files keep their header after the media.
 */
export function findMp4Length(bytes: Uint8Array): { durationSec?: number; nextBoxAt?: number } {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const wide = (at: number) => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);
  let at = 0;
  while (at + 40 <= bytes.length) {
    const name = String.fromCharCode(...bytes.subarray(at + 4, at + 8));
    if (name === 'mvhd') {
      const isWide = view.getUint8(at + 8) === 1;
      const seconds = isWide
        ? wide(at + 32) / view.getUint32(at + 28)
        : view.getUint32(at + 24) / view.getUint32(at + 20);
      return { durationSec: seconds || undefined };
    }
    const size = view.getUint32(at) === 1 ? wide(at + 8) : view.getUint32(at);
    if (size < 8 || !/^[\w ]{4}$/.test(name)) return {};
    at += name === 'moov' ? 8 : size;
  }
  return at > 0 ? { nextBoxAt: at } : {};
}
