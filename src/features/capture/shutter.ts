import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { Camera, CameraMode, Shot } from '../../ports/camera';
import type { MediaFile } from '../files/records';
import { ensureHeadroom, explainFailure, guardRecording, type CaptureNeeds } from './guard';

interface ShutterState {
  phase: 'idle' | 'busy' | 'filming';
  filmingSince: number;
  /** The last shot, once it is saved. */
  shot: MediaFile | null;
  /** Whether the viewer has yet to choose between casting and keeping it. */
  isOffered: boolean;
  problem: string | null;
}

export type Shutter = ReturnType<typeof createShutter>;

/** One visit to the Camera. */
export function createShutter(needs: CaptureNeeds) {
  const store = createStore<ShutterState>(() => ({
    phase: 'idle',
    filmingSince: 0,
    shot: null,
    isOffered: false,
    problem: null,
  }));
  let filming = new AbortController();
  let shooting = Promise.resolve();
  let isLeaving = false;

  async function film(camera: Camera): Promise<Shot & { durationSec: number }> {
    needs.hush();
    const filmingSince = Date.now();
    let stoppedAt: number | undefined;
    filming.signal.addEventListener('abort', () => {
      stoppedAt = Date.now();
      store.setState({ phase: 'busy' });
    });
    store.setState({ phase: 'filming', filmingSince });
    const clip = await camera.film(filming.signal).finally(() => filming.abort());
    return { ...clip, durationSec: ((stoppedAt ?? Date.now()) - filmingSince) / 1000 };
  }

  async function shoot(camera: Camera, kind: CameraMode) {
    await ensureHeadroom(needs);
    if (filming.signal.aborted) return;
    const createdAt = new Date().toISOString();
    const shot = await (kind === 'photo' ? camera.takePhoto() : film(camera));
    const { status, file } = await needs.drafts.save({ ...shot, id: needs.newId(), kind, createdAt });
    if (status === 'empty') throw new Error('The camera wrote an empty file');
    if (!isLeaving) return file && store.setState({ shot: file, isOffered: true });
    needs.notices.show(
      file ? { message: t('capture.camera.savedIn') } : { tone: 'problem', message: t('capture.camera.leftUnsaved') },
    );
  }

  return {
    store,

    /** Takes a photo, starts a clip, or ends the one being filmed. Resolves once that is saved. */
    press(camera: Camera, mode: CameraMode): Promise<void> {
      const { phase } = store.getState();
      if (phase === 'filming') filming.abort();
      if (phase !== 'idle') return shooting;

      store.setState({ phase: 'busy', problem: null });
      filming = new AbortController();
      const release = guardRecording(needs, () => filming.abort());
      shooting = shoot(camera, mode)
        .catch((error: unknown) => store.setState({ problem: explainFailure(error, 'camera') }))
        .finally(() => {
          release();
          store.setState({ phase: 'idle' });
        });
      return shooting;
    },

    /** Resolves once the camera may be closed without losing a shot. */
    leave(): Promise<void> {
      isLeaving = true;
      filming.abort();
      return shooting;
    },

    setOffered: (isOffered: boolean) => store.setState({ isOffered }),
    dismissProblem: () => store.setState({ problem: null }),
  };
}
