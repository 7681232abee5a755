import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { changed, firstSettings, withNextFlash } from '../../../src/features/capture/cameraSettings';
import { createStudio } from './studio';

let phone, app, shutter, camera;
beforeEach(async () => {
  vi.useFakeTimers({ now: new Date(2027, 0, 7, 20, 14, 5), toFake: ['Date', 'setInterval', 'clearInterval'] });
  phone = createStudio();
  app = await phone.launch();
  shutter = app.newShutter();
  camera = {
    takePhoto: vi.fn(async () => ({ path: phone.write('.jpg', 'a photo'), width: 3, height: 4 })),
    async film(stop) {
      await new Promise((resolve) => stop.addEventListener('abort', (camera.cutOff = resolve)));
      return { path: phone.write('.mov', 'a clip') };
    },
  };
});
afterEach(() => vi.useRealTimers());

async function filmFor(seconds, end) {
  const saved = shutter.press(camera, 'video');
  await new Promise((resolve) => shutter.store.subscribe(resolve));
  await vi.advanceTimersByTimeAsync(seconds * 1000);
  end();
  await saved;
}

test('a photo is in the Camera folder before it is offered, and a double tap takes one', async () => {
  await Promise.all([shutter.press(camera, 'photo'), shutter.press(camera, 'photo')]);
  const [folder] = await phone.repository.readAll('folders');
  expect(folder.name).toBe('Camera');
  expect(app.files()).toMatchObject([
    { name: 'Photo 2027-01-07 20-14-05.jpg', kind: 'photo', folderId: folder.id, width: 3, height: 4 },
  ]);
  expect(shutter.store.getState()).toMatchObject({ phase: 'idle', isOffered: true, shot: app.files()[0] });
});

test.each([
  ['the shutter', () => shutter.press(camera, 'video'), true],
  ['the background', () => app.system.emit('background'), true],
  ['the system', () => camera.cutOff(), true],
  ['leaving the screen', () => shutter.leave(), false],
])('a clip ended by %s is kept', async (_, end, isOffered) => {
  await filmFor(7, end);
  expect(app.files()).toMatchObject([{ name: 'Video 2027-01-07 20-14-05.mov', kind: 'video', durationSec: 7 }]);
  expect(shutter.store.getState()).toMatchObject({ phase: 'idle', isOffered });
  expect(app.wakeLocks).toBe(0);
  expect(app.hush).toHaveBeenCalledOnce();
});

test('a clip that cannot be saved is not offered, and is saved at the next launch', async () => {
  await filmFor(1, () => {
    phone.freeBytes = 0;
    vi.advanceTimersByTime(1_000);
  });
  expect(shutter.store.getState().isOffered).toBe(false);
  expect(app.unsaved()).toMatchObject([{ draft: { kind: 'video' } }]);
  phone.freeBytes = 1e9;
  expect((await phone.launch()).files()).toMatchObject([{ kind: 'video', durationSec: 2 }]);
});

test('a full phone and a busy camera are explained, and the next shot clears that', async () => {
  const problem = () => shutter.press(camera, 'photo').then(() => shutter.store.getState().problem);
  phone.freeBytes = 49e6;
  expect(await problem()).toMatch(/enough space/);
  expect(camera.takePhoto).not.toHaveBeenCalled();
  phone.freeBytes = 1e9;
  camera.takePhoto.mockRejectedValueOnce(new Error('Failed to capture image'));
  expect(await problem()).toMatch(/another app/);
  expect(await problem()).toBeNull();
});

test('the flash offers only what the mode and the side can do', () => {
  const auto = withNextFlash(firstSettings);
  const on = withNextFlash(auto);
  expect([auto, on, withNextFlash(on)].map(({ flash }) => flash)).toEqual(['auto', 'on', 'off']);
  expect(changed(auto, { mode: 'video' }).flash).toBe('off');
  expect(changed(on, { mode: 'video' }).flash).toBe('on');
  expect(changed(on, { mode: 'video', facing: 'front' }).flash).toBe('off');
});
