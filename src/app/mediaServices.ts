import { once } from 'es-toolkit/function/once';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { MediaContext } from '../features/media/context';
import { castableOfFile, type LocalMedia } from '../features/media/localMedia';
import { createPlaylist } from '../features/media/playlist';
import { createLocate } from '../features/media/sources';
import { stayAwakeWhileServing } from '../features/media/stayingAwake';
import { startStreaming } from '../features/media/streaming';
import { MusicContext } from '../features/music/context';
import { createMusic } from '../features/music/music';
import type { Platform } from '../ports/platform';
import type { CastingServices } from './castingServices';
import type { FilesServices } from './filesServices';
import { provide } from './provide';

export type MediaServices = Awaited<ReturnType<typeof startMediaServices>>;

// iOS would not let the next song start in the background once the audio session had closed.
const audioPlayer = once(() => createAudioPlayer(null, { keepAudioSessionActive: true }));

async function claimAudio() {
  await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
  return audioPlayer();
}

export async function startMediaServices(platform: Platform, casting: CastingServices, files: FilesServices) {
  const { documents, pictures } = files;
  const { notices, queue, session, wifi } = casting;
  const locate = createLocate({ ...platform, documents, notices });
  const shareFile = startStreaming({ ...platform, locate, notices, session, wifi, pictures });
  const music = createMusic({ claimAudio, locate, notices, session });
  const photos = createPlaylist();
  stayAwakeWhileServing(platform, session);

  function castRequest(media: LocalMedia, list: readonly LocalMedia[]) {
    if (media.file.kind === 'audio') return music.castRequest(media, list);
    if (media.file.kind === 'video') return { media };
    photos.open(media, list);
    return { media, playlist: photos };
  }

  documents.on('renamed', (file) => {
    const media = castableOfFile(file);
    if (media) queue.retitle(file.id, media.file.title);
  });

  documents.on('removed', (files) => {
    const refIds = new Set(files.map(({ id }) => id));
    music.forget(refIds);
    photos.drop(refIds);
  });

  return {
    shareFile,
    music,
    providers: [provide(MediaContext, { locate, castRequest }), provide(MusicContext, music)],
  };
}
