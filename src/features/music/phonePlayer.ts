import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { clamp } from 'es-toolkit/math/clamp';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { LocalMedia } from '../media/localMedia';
import type { LocalPlaylist } from '../media/playlist';
import type { Locate } from '../media/sources';
import type { Notices } from '../notices/notices';

interface PhoneSound {
  track: LocalMedia | null;
  playback: 'loading' | 'playing' | 'paused' | 'failed';
  positionSec: number;
  /** 0 when unknown. */
  durationSec: number;
}

export interface PhonePlayerNeeds {
  locate: Locate;
  notices: Notices;
  /** Readies the phone for music, and gives the same player every time. */
  claimAudio(): Promise<AudioPlayer>;
}

interface Attempt {
  startSec: number;
  playsAtOnce: boolean;
  /** Until then, whatever the player reports is about the track before. */
  handedOver: boolean;
}

const silence: PhoneSound = { track: null, playback: 'paused', positionSec: 0, durationSec: 0 };

/** Plays songs and memos on the phone itself, whichever screen is open. */
export function createPhonePlayer({ locate, notices, claimAudio }: PhonePlayerNeeds, playlist: LocalPlaylist) {
  const store = createStore(() => silence);
  let audio: AudioPlayer | undefined;
  let attempt: Attempt | null = null;

  function hear(status: AudioStatus) {
    const { track, playback } = store.getState();
    if (!attempt?.handedOver || playback === 'failed') return;
    if (status.error) return store.setState({ playback: 'failed' });
    if (!status.isLoaded) return;
    if (status.didJustFinish) return playback === 'loading' ? undefined : finish();

    // A length that is known wins, since a player only estimates that of a raw AAC memo.
    if (!track?.file.durationSec && status.duration > 0) store.setState({ durationSec: status.duration });
    if (playback === 'loading') return begin(attempt);
    if (status.isBuffering) return;
    store.setState({ playback: status.playing ? 'playing' : 'paused', positionSec: status.currentTime });
  }

  function begin({ startSec, playsAtOnce }: Attempt) {
    store.setState({ playback: 'paused' });
    if (startSec > 0) seek(startSec);
    if (playsAtOnce) play();
  }

  function finish() {
    if (step('finished')) return;
    pause();
    seek(0);
  }

  async function load(track: LocalMedia, startSec = 0) {
    const mine: Attempt = { startSec, playsAtOnce: true, handedOver: false };
    attempt = mine;
    audio?.pause();
    store.setState({ track, playback: 'loading', positionSec: startSec, durationSec: track.file.durationSec ?? 0 });
    try {
      const [player, { playableUri }] = await Promise.all([claimAudio(), locate(track.refId)]);
      if (attempt !== mine) return;
      if (!audio) player.addListener('playbackStatusUpdate', hear);
      audio = player;
      mine.handedOver = true;
      player.replace({ uri: playableUri });
      player.setActiveForLockScreen(
        true,
        { title: track.file.title },
        { showSeekBackward: true, showSeekForward: true },
      );
    } catch {
      if (attempt === mine) store.setState({ playback: 'failed' });
    }
  }

  function play() {
    const { track, playback, positionSec } = store.getState();
    if (!track || !attempt) return;
    if (playback === 'failed') return void load(track, positionSec);
    attempt.playsAtOnce = true;
    if (playback !== 'paused') return;
    store.setState({ playback: 'playing' });
    void sound(attempt);
  }

  /** On iOS a video leaves the audio mode changed, and playing throws during a call. */
  async function sound(mine: Attempt) {
    try {
      const player = await claimAudio();
      if (attempt === mine && mine.playsAtOnce) player.play();
    } catch {
      if (attempt !== mine) return;
      pause();
      notices.show({ tone: 'problem', message: t('media.player.soundInUse') });
    }
  }

  function pause() {
    if (!attempt) return;
    attempt.playsAtOnce = false;
    if (store.getState().playback === 'playing') store.setState({ playback: 'paused' });
    audio?.pause();
  }

  function seek(targetSec: number) {
    const { playback, durationSec } = store.getState();
    if (!audio || playback === 'loading' || playback === 'failed') return;
    const positionSec = clamp(targetSec, 0, durationSec || Infinity);
    store.setState({ positionSec });
    // Without the two tolerances, iOS lands wherever is quickest.
    notices.watch(audio.seekTo(positionSec, 0, 0));
  }

  function step(direction: 'previous' | 'next' | 'finished'): boolean {
    const track = playlist.step(direction);
    if (track) void load(track);
    return track !== null;
  }

  return {
    store,
    playlist,
    play,
    pause,
    seek,
    step,

    start(track: LocalMedia, list: readonly LocalMedia[], startSec = 0) {
      playlist.open(track, list);
      void load(track, startSec);
    },

    stop() {
      if (!attempt) return;
      attempt = null;
      audio?.pause();
      audio?.clearLockScreenControls();
      store.setState(silence);
    },
  };
}
