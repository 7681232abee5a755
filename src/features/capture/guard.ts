import { t } from 'i18next';
import type { Unsubscribe } from '../../ports/events';
import type { System } from '../../ports/system';
import type { Documents } from '../files/documents';
import { FileError } from '../files/fileError';
import type { Notices } from '../notices/notices';
import type { Drafts } from './drafts';

const SPACE_CHECK_MS = 2_000;
/** More than a camera writes between two checks, so that what was recorded can still be saved. */
const HEADROOM_BYTES = 10_000_000;

export interface CaptureNeeds {
  documents: Documents;
  drafts: Drafts;
  notices: Notices;
  system: System;
  newId(): string;
  /** Silences what the phone is playing. */
  hush(): void;
}

export const ensureHeadroom = ({ documents }: CaptureNeeds) => documents.ensureRoom(HEADROOM_BYTES);

/** Keeps the screen awake for a recording, and stops it when the app leaves the screen or space runs short. */
export function guardRecording(needs: CaptureNeeds, stop: () => void): Unsubscribe {
  const { notices, system } = needs;
  function stopIfFull(error: unknown) {
    if (!(error instanceof FileError)) return;
    notices.show({ tone: 'problem', message: t('capture.stoppedForSpace') });
    stop();
  }
  const spaceCheck = setInterval(() => void ensureHeadroom(needs).catch(stopIfFull), SPACE_CHECK_MS);
  const releases = [system.keepScreenAwake(), system.on('background', stop), () => clearInterval(spaceCheck)];
  return () => releases.forEach((release) => release());
}

/** Why a device did not capture, in the viewer's words. */
export const explainFailure = (error: unknown, device: 'camera' | 'recording') =>
  error instanceof FileError ? error.message : t(`capture.${device}.busy`);
