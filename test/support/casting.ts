import { randomUUID } from 'node:crypto';
import { startCastingServices } from '../../src/app/castingServices';
import { createNotices } from '../../src/features/notices/notices';
import '../../src/i18n';
import { createEmitter } from '../../src/shared/emitter';
import { standardTimings } from '../../src/shared/timings';
import { createMemoryRepository } from '../fakes/memoryRepository';

export const aVideo = (details = {}) => ({
  title: 'Valley of the Long Light',
  pageUrl: 'https://films.example/valley',
  mediaUrl: 'http://films.example/valley.mp4',
  mediaType: 'mp4',
  mimeType: 'video/mp4',
  posterUrl: null,
  durationSec: 600,
  isLive: false,
  segmentFormat: null,
  ...details,
});

/** The app's casting services with no screens, on these drivers. `phone` works its switches. */
export async function startCasting({ drivers, timings = {}, ...given }) {
  const [systemEvents, wifiEvents, notices] = [createEmitter(), createEmitter(), createNotices()];
  const phone = {
    permission: 'granted',
    notification: null,
    messages: [],
    goTo: (place) => systemEvents.emit(place),
    setWifi: (address) => wifiEvents.emit('changed', address),
  };
  notices.on('shown', ({ message }) => phone.messages.push(message));

  const platform = {
    drivers,
    timings: { ...standardTimings, ...timings },
    repository: given.repository ?? createMemoryRepository(),
    fetch: given.fetch ?? (async () => new Response('video bytes')),
    wifi: { on: wifiEvents.on, address: async () => '192.0.2.14' },
    permissions: { request: async () => phone.permission, check: async () => phone.permission },
    system: { on: systemEvents.on, keepRunning: (notice) => (phone.notification = notice) },
  };
  const shareFile = given.shareFile ?? (async (id) => ({ url: `http://192.0.2.14/${id}.mp3`, mimeType: 'audio/mpeg' }));
  const services = await startCastingServices(platform, { notices, newId: randomUUID, shareFile });

  return { ...services, phone, repository: platform.repository, now: services.session.store.getState };
}
