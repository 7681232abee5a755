import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createStore } from 'zustand/vanilla';
import type { Shot } from '../../../src/ports/camera';
import type { RecordingListener } from '../../../src/ports/recorder';
import { film, photograph, type Aim } from '../../capture/lens';
import { recordTune } from '../../capture/microphone';
import { createNodeFileStore } from '../../node/fileStore';
import { shareStore } from '../../rpc/sharing';
import type { HostContext, HostPart } from '../part';

const folder = 'Captures/';

export function capturePart({ dataFolder }: HostContext) {
  const { documentsUri } = createNodeFileStore(dataFolder);
  const call = createStore(() => false);
  const setCall = (isInCall: boolean) => call.setState(isInCall);
  let microphone: ReturnType<typeof recordTune> | undefined;

  function newFile(extension: string) {
    mkdirSync(new URL(documentsUri + folder), { recursive: true });
    const path = folder + randomUUID() + extension;
    return { path, file: fileURLToPath(documentsUri + path) };
  }

  function claimMicrophone(onCall: () => void) {
    if (call.getState()) throw new Error('A call is using the microphone');
    return call.subscribe(() => onCall());
  }

  const devices = {
    findLeftovers: (): Promise<string[]> => readdir(new URL(documentsUri + folder)).catch(() => []),

    async takePhoto(aim: Aim): Promise<Shot> {
      const { data, info } = await photograph(aim);
      const { path, file } = newFile('.jpg');
      await writeFile(file, data);
      return { path, width: info.width, height: info.height };
    },

    async film(aim: Aim, untilStopped: () => Promise<void>): Promise<Shot> {
      const startedAt = Date.now();
      await new Promise<void>((resolve) => {
        const release = claimMicrophone(resolve);
        void untilStopped().then(resolve).then(release);
      });
      const clip = await film(aim, (Date.now() - startedAt) / 1000);
      const { path, file } = newFile('.mp4');
      await writeFile(file, clip);
      return { path };
    },

    async record({ onProgress, onInterrupted }: RecordingListener) {
      const release = claimMicrophone(onInterrupted);
      const { path, file } = newFile('.aac');
      const { setPaused, stop } = (microphone = recordTune(file, onProgress));
      return {
        path,
        setPaused: async (isPaused: boolean) => setPaused(isPaused),
        async stop() {
          release();
          stop();
        },
      };
    },
  };

  return {
    controls: { setCall, skipAhead: (seconds: number) => microphone?.skipAhead(seconds) },
    forStage: (signal) => ({ setCall, watchCall: shareStore(call, signal) }),
    forApp(signal) {
      signal.addEventListener('abort', () => microphone?.stop());
      return devices;
    },
  } satisfies HostPart;
}
