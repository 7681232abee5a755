import type { FileStore } from '../../../src/ports/fileStore';
import type { MediaTools, Size } from '../../../src/ports/mediaTools';
import { fitWithin, known, stillTimeSec } from '../../../src/shared/stills';

const until = (video: HTMLVideoElement, event: string) =>
  new Promise((resolve, reject) => {
    video.addEventListener(event, resolve);
    video.addEventListener('error', () => reject(new Error(video.error?.message)));
  });

async function withVideo<Result>(src: string, work: (video: HTMLVideoElement) => Promise<Result>) {
  const video = Object.assign(document.createElement('video'), { crossOrigin: '', preload: 'metadata', src });
  try {
    await until(video, 'loadedmetadata');
    return await work(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

async function loadPhoto(src: string) {
  const photo = Object.assign(new Image(), { crossOrigin: '', src });
  await photo.decode();
  return photo;
}

function asJpeg(picture: CanvasImageSource, size: Size): string {
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, size.width, size.height);
  return canvas.toDataURL('image/jpeg', 0.88);
}

/** The browser's own decoders. */
export function createMediaTools({ playableUri }: FileStore): MediaTools {
  return {
    async measure(uri, kind) {
      if (kind === 'photo') {
        const { width, height } = await loadPhoto(playableUri(uri));
        return { durationSec: null, width, height };
      }
      return withVideo(playableUri(uri), async ({ duration, videoWidth, videoHeight }) => ({
        durationSec: known(duration),
        width: known(videoWidth),
        height: known(videoHeight),
      }));
    },

    async drawJpeg(uri, kind, atMost) {
      if (kind === 'photo') {
        const photo = await loadPhoto(playableUri(uri));
        return asJpeg(photo, fitWithin(photo, atMost));
      }
      return withVideo(playableUri(uri), async (video) => {
        if (video.videoWidth === 0) throw new Error(`${uri} has no picture`);
        video.currentTime = stillTimeSec(known(video.duration));
        await until(video, 'seeked');
        return asJpeg(video, fitWithin({ width: video.videoWidth, height: video.videoHeight }, atMost));
      });
    },
  };
}
