import { CameraScreen } from '../../screens/capture/CameraScreen';
import { RecordingScreen } from '../../screens/capture/RecordingScreen';
import { VoiceMemosScreen } from '../../screens/capture/VoiceMemosScreen';
import type { AreaRoutes } from './areaRoutes';

declare module '../../shared/routes' {
  interface StackParams {
    Camera: undefined;
    VoiceMemos: undefined;
    Recording: undefined;
  }
}

export const captureRoutes: AreaRoutes = {
  screens: [
    { name: 'Camera', component: CameraScreen },
    { name: 'VoiceMemos', component: VoiceMemosScreen, showsNowPlaying: true },
    { name: 'Recording', component: RecordingScreen },
  ],
};
