import { beforeEach, expect, it, vi } from 'vitest';
import { mediaTools } from '../../../src/native/files/mediaTools';

const { held, shared } = vi.hoisted(() => {
  const held = new Set();
  function shared(object) {
    held.add(object);
    return Object.assign(object, { release: () => held.delete(object) });
  }
  return { held, shared };
});

vi.mock('react-native', () => ({ Image: { getSize: async () => ({ width: 6048, height: 8064 }) } }));
vi.mock('expo-image', () => ({ Image: { loadAsync: async () => shared({ width: 3024, height: 4032 }) } }));

vi.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      let { width, height } = typeof source === 'string' ? { width: 200, height: 100 } : source;
      return shared({
        resize(size) {
          ({ width, height } = size);
          return this;
        },
        renderAsync: async () =>
          shared({ width, height, saveAsync: async ({ format }) => ({ uri: `${width}x${height}.${format}` }) }),
      });
    },
  },
}));

vi.mock('expo-video', () => ({
  createVideoPlayer(uri) {
    const listeners = {};
    setTimeout(() => {
      listeners.sourceLoad({ videoSource: null, availableVideoTracks: [] });
      listeners.statusChange({ status: 'loading' });
      if (uri === 'truncated.mp4')
        return listeners.statusChange({ status: 'error', error: { message: 'Cannot open' } });
      const availableVideoTracks = uri === 'clip.mp4' ? [{ size: { width: 1920, height: 1080 } }] : [];
      listeners.sourceLoad({ videoSource: { uri }, duration: 42, availableVideoTracks });
    });
    return shared({
      addListener: (name, listener) => (listeners[name] = listener),
      generateThumbnailsAsync: async () => [shared({ width: 1920, height: 1080 })],
    });
  },
}));

beforeEach(() => () => expect(held.size, 'native objects left unreleased').toBe(0));

it.each([
  ['clip.mp4', 'video', { durationSec: 42, width: 1920, height: 1080 }],
  ['song.mp3', 'audio', { durationSec: 42, width: null, height: null }],
  ['portrait.heic', 'photo', { durationSec: null, width: 6048, height: 8064 }],
])('measures %s', async (uri, kind, measures) => expect(await mediaTools.measure(uri, kind)).toEqual(measures));

it.each([
  ['clip.mp4', 'video', '512x288.jpeg'],
  ['portrait.heic', 'photo', '384x512.jpeg'],
  ['small.gif', 'photo', '200x100.jpeg'],
])('draws %s in its own shape, never enlarged', async (uri, kind, jpeg) => {
  expect(await mediaTools.drawJpeg(uri, kind, { width: 512, height: 512 })).toBe(jpeg);
});

it('rejects a video that the player cannot open', async () => {
  await expect(mediaTools.measure('truncated.mp4', 'video')).rejects.toThrow('Cannot open');
});
