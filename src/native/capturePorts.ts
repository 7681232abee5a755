import type { CapturePorts } from '../ports/capturePorts';
import { PhoneViewfinder, SHOTS_FOLDER } from './capture/PhoneViewfinder';
import { recorder, RECORDINGS_FOLDER } from './capture/recorder';

export const createCapturePorts = (): CapturePorts => ({
  Viewfinder: PhoneViewfinder,
  recorder,
  captureFolders: [SHOTS_FOLDER, RECORDINGS_FOLDER],
});
