import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { createPictures } from '../../../src/features/files/pictures';
import { phoneStorage } from './phoneStorage';

const patiently = { timeout: 10_000 };

function launch(phone) {
  const app = phone.launch();
  const mediaTools = {
    measure: vi.fn(async () => ({ durationSec: 42, width: 640, height: 360 })),
    drawJpeg: vi.fn(async () => {
      const uri = `${phone.fileStore.documentsUri}${randomUUID()}.jpg`;
      return writeFile(new URL(uri), 'jpeg').then(() => uri);
    }),
  };
  const pictures = createPictures({ ...app, mediaTools });
  const thumbnailOf = (file, signal) =>
    pictures.thumbnailOf({ ...file, locate: () => app.documents.uriOf(file) }, signal);
  return { ...app, ...mediaTools, pictures, thumbnailOf };
}

it('draws a thumbnail once across launches, and deletes every picture with its file', async () => {
  const phone = phoneStorage();
  const first = launch(phone);
  const photo = await first.add('lake.HEIC');
  const thumbnail = await first.thumbnailOf(photo);

  const second = launch(phone);
  expect(await second.thumbnailOf(photo)).toBe(thumbnail);
  const forTv = () => second.pictures.jpegForTv(second.documents.uriOf(photo));
  expect(new Set(await Promise.all([forTv(), forTv()])).size).toBe(1);
  expect(second.drawJpeg).toHaveBeenCalledOnce();
  expect(phone.filesOnDisk()).toHaveLength(3);

  await second.documents.remove([photo.id]);
  await expect.poll(phone.filesOnDisk, patiently).toEqual([]);
});

it('measures new media, and keeps what cannot be decoded without a picture', async () => {
  const app = launch(phoneStorage());
  for (const tool of [app.measure, app.drawJpeg]) tool.mockRejectedValueOnce(new Error('moov atom not found'));
  const [truncated, whole] = [await app.add('truncated.mp4'), await app.add('whole.mp4')];

  await expect.poll(() => app.documents.get(whole.id), patiently).toMatchObject({ durationSec: 42, width: 640 });
  expect(app.documents.get(truncated.id)).toMatchObject({ kind: 'video', durationSec: null });
  expect(await app.thumbnailOf(truncated)).toBeNull();
});

it('draws nothing for a row that has scrolled away', async () => {
  const app = launch(phoneStorage());
  expect(await app.thumbnailOf(await app.add('clip.mp4'), AbortSignal.abort())).toBeNull();
  expect(app.drawJpeg).not.toHaveBeenCalled();
});
