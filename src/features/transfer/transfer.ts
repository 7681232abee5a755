import { noop } from 'es-toolkit/function/noop';
import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../ports/platform';
import { palettes } from '../../theme/tokens';
import type { Notices } from '../notices/notices';
import type { Preferences } from '../settings/preferences';
import type { WifiStatus } from '../wifi/wifiStatus';
import type { StopCause, TransferJob } from './job';
import { createUploads, type UploadsNeeds } from './uploads';

/** `waitingForWifi` starts by itself when there is some. In `lockedOut`, computers already let in carry on. */
export type TransferStatus =
  | { phase: 'off' | 'stoppedByLock' | 'couldNotStart' | 'waitingForWifi' | 'starting' | 'lockedOut' }
  | { phase: 'ready'; url: string; code: string; wasRestarted: boolean };

export interface Transfer {
  status: StoreApi<TransferStatus>;
  jobs: StoreApi<TransferJob[]>;
  /** Each start has a new code. */
  switchOn(): void;
  /** Uploads that are under way fail. */
  switchOff(): void;
  clearFinished(): void;
}

interface TransferNeeds
  extends UploadsNeeds, Pick<Platform, 'transferServer' | 'system' | 'randomBytes' | 'findFontFiles'> {
  notices: Notices;
  preferences: Preferences;
  wifi: WifiStatus;
}

export const isOn = ({ phase }: TransferStatus) => phase === 'starting' || phase === 'ready' || phase === 'lockedOut';

const sixDigits = ({ buffer, byteOffset }: Uint8Array) =>
  String(new DataView(buffer).getUint32(byteOffset) % 1_000_000).padStart(6, '0');

export function createTransfer(needs: TransferNeeds): Transfer {
  const { transferServer: server, system, notices, wifi } = needs;
  const status = createStore<TransferStatus>(() => ({ phase: 'off' }));
  let stopCause: StopCause = 'stopped';
  const { jobs, callbacks, clearFinished } = createUploads(needs, () => stopCause);
  let letScreenSleep: (() => void) | null = null;

  function enter(next: TransferStatus) {
    if (isOn(next)) letScreenSleep ??= system.keepScreenAwake();
    else {
      letScreenSleep?.();
      letScreenSleep = null;
    }
    status.setState(next, true);
  }

  async function start(wasRestarted: boolean) {
    if (!wifi.getState().address) return enter({ phase: 'waitingForWifi' });
    const starting: TransferStatus = { phase: 'starting' };
    const isOvertaken = () => status.getState() !== starting;
    enter(starting);
    try {
      const fontUris = (await needs.findFontFiles().catch(noop)) ?? undefined;
      if (isOvertaken()) return;
      const code = sixDigits(needs.randomBytes(4));
      const page = { texts: t('uploadPage', { returnObjects: true }), colors: palettes, fontUris };
      const preferredPort = needs.preferences.get().transferPort;
      const { url } = await server.start({ preferredPort, code, page }, callbacks);
      if (!isOvertaken()) enter({ phase: 'ready', url, code, wasRestarted });
    } catch {
      if (!isOvertaken()) enter({ phase: 'couldNotStart' });
    }
  }

  function stop(cause: StopCause, phase: 'off' | 'stoppedByLock') {
    if (isOn(status.getState())) {
      stopCause = cause;
      notices.watch(server.stop());
    }
    enter({ phase });
  }

  server.on('lockedOut', () => status.getState().phase === 'ready' && enter({ phase: 'lockedOut' }));

  system.on('background', () => {
    const before = status.getState();
    if (isOn(before)) stop('locked', 'stoppedByLock');
    else if (before.phase === 'waitingForWifi') enter({ phase: 'off' });
  });

  wifi.subscribe(() => {
    const before = status.getState();
    if (!isOn(before) && before.phase !== 'waitingForWifi') return;
    stop('wifiLost', 'off');
    // Only the viewer may give a guesser ten more tries.
    if (before.phase !== 'lockedOut') void start(true);
  });

  return { status, jobs, clearFinished, switchOn: () => void start(false), switchOff: () => stop('stopped', 'off') };
}
