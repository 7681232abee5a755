import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type SourceLoadEventPayload } from 'expo-video';
import pTimeout from 'p-timeout';
import { Image as PlainImage } from 'react-native';
import type { MediaTools, Size } from '../../ports/mediaTools';
import { fitWithin, known, stillTimeSec } from '../../shared/stills';

const LOAD_TIMEOUT_MS = 10_000;
const MAY_BE_ANIMATED = /\.(gif|webp|avif)$/i;

type Hold = <Held extends { release(): void }>(held: Held) => Held;

/** Decoded pictures and players take native memory that the garbage collector would free too late. */
async function releasing<Result>(work: (hold: Hold) => Promise<Result>): Promise<Result> {
  const all: { release(): void }[] = [];
  try {
    return await work((held) => {
      all.unshift(held);
      return held;
    });
  } finally {
    all.forEach((held) => held.release());
  }
}

/** It never plays. Muting it would make iOS reset the audio session under a memo or a song. */
async function loadPlayer(uri: string, hold: Hold) {
  const player = hold(createVideoPlayer(uri));
  const loaded = new Promise<SourceLoadEventPayload>((resolve, reject) => {
    // iOS also reports that the empty source has loaded.
    player.addListener('sourceLoad', (source) => source.videoSource && resolve(source));
    player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
  });
  return { player, ...(await pTimeout(loaded, { milliseconds: LOAD_TIMEOUT_MS })) };
}

async function frameOf(uri: string, { width, height }: Size, hold: Hold) {
  const { player, duration } = await loadPlayer(uri, hold);
  const times = [stillTimeSec(known(duration))];
  const [frame] = await player.generateThumbnailsAsync(times, { maxWidth: width, maxHeight: height });
  if (!frame) throw new Error(`${uri} has no picture`);
  return hold(frame);
}

const decodeWhole = async (uri: string, hold: Hold) => hold(await hold(ImageManipulator.manipulate(uri)).renderAsync());

/** expo-image decodes straight to the smaller size, but on Android the manipulator takes only its still pictures. */
async function photoOf(uri: string, { width, height }: Size, hold: Hold) {
  if (MAY_BE_ANIMATED.test(uri)) return decodeWhole(uri, hold);
  return hold(await Image.loadAsync(uri, { maxWidth: width, maxHeight: height }));
}

export const mediaTools: MediaTools = {
  measure: (uri, kind) =>
    releasing(async (hold) => {
      if (kind === 'photo') {
        // This reads only the header. Decoded, a 48 MP photo takes 190 MB.
        const { width, height } = await PlainImage.getSize(uri);
        return { durationSec: null, width, height };
      }
      const { duration, availableVideoTracks } = await loadPlayer(uri, hold);
      const size = availableVideoTracks[0]?.size;
      return { durationSec: known(duration), width: known(size?.width), height: known(size?.height) };
    }),

  drawJpeg: (uri, kind, atMost) =>
    releasing(async (hold) => {
      const picture = await (kind === 'video' ? frameOf : photoOf)(uri, atMost, hold);
      const drawing = hold(ImageManipulator.manipulate(picture)).resize(fitWithin(picture, atMost));
      const saved = await hold(await drawing.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.88 });
      return saved.uri;
    }),
};
