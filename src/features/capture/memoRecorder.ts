import { clamp } from 'es-toolkit/math/clamp';
import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import { t } from 'i18next';
import pLimit, { type LimitFunction } from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Recorder, Recording } from '../../ports/recorder';
import { titleOf, type Draft } from './draft';
import { ensureHeadroom, explainFailure, guardRecording, type CaptureNeeds } from './guard';

const NOTE_EVERY_MS = 10_000;
const QUIETEST_DB = -50;
export const LEVELS_SHOWN = 36;

export interface RecorderNeeds extends CaptureNeeds {
  recorder: Recorder;
}

interface TakeState {
  phase: 'starting' | 'recording' | 'paused' | 'saving' | 'over' | 'failed';
  elapsedSec: number;
  /** From 0 to 1, the newest last. */
  levels: number[];
  /** Why it failed to start. */
  problem?: string;
}

export type Take = ReturnType<typeof createTake>;

/** One memo, from the microphone to My Documents. */
function createTake(needs: RecorderNeeds, withMicrophone: LimitFunction) {
  const { drafts, notices, recorder } = needs;
  const store = createStore<TakeState>(() => ({ phase: 'starting', elapsedSec: 0, levels: [] }));
  const memo = { id: needs.newId(), kind: 'memo', createdAt: new Date().toISOString() } as const;
  let recording: Recording | undefined;
  // Every way of ending settles this one promise, so the memo is saved once however many coincide.
  let finish: () => void = noop;
  const finished = new Promise<void>((resolve) => (finish = () => resolve()));

  function onProgress(elapsedSec: number, levelDb: number) {
    const level = clamp(1 - levelDb / QUIETEST_DB, 0, 1);
    store.setState(({ levels }) => ({ elapsedSec, levels: [...levels, level].slice(-LEVELS_SHOWN) }));
  }

  async function record(): Promise<Draft> {
    await ensureHeadroom(needs);
    needs.hush();
    const { path, stop } = (recording = await recorder.start({ onProgress, onInterrupted: finish }));
    const draft = () => ({ ...memo, path, durationSec: store.getState().elapsedSec });
    const noting = setInterval(() => void drafts.note(draft()), NOTE_EVERY_MS);
    await drafts.note(draft());
    store.setState({ phase: 'recording' });

    await finished;
    clearInterval(noting);
    store.setState({ phase: 'saving' });
    // What was written before a failure can be saved all the same.
    await stop().catch(noop);
    return draft();
  }

  async function run() {
    const release = guardRecording(needs, finish);
    try {
      const { status } = await drafts.save(await withMicrophone(record).finally(release));
      if (status === 'empty') notices.show({ message: t('capture.recording.tooShort') });
      store.setState({ phase: 'over' });
    } catch (error) {
      store.setState({ phase: 'failed', problem: explainFailure(error, 'recording') });
    }
  }

  return {
    store,
    title: titleOf(memo),
    /** Resolves when the take is over. */
    start: once(run),
    finish,
    togglePause() {
      const { phase } = store.getState();
      if (phase !== 'recording' && phase !== 'paused') return;
      store.setState({ phase: phase === 'paused' ? 'recording' : 'paused' });
      recording?.setPaused(phase === 'recording').catch(finish);
    },
  };
}

export function createMemoRecorder(needs: RecorderNeeds): () => Take {
  const withMicrophone = pLimit(1);
  return () => createTake(needs, withMicrophone);
}
