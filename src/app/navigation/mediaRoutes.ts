import type { LocalMedia } from '../../features/media/localMedia';
import { MusicScreen, PhotosScreen, VideosScreen } from '../../screens/media/MediaListScreen';
import { MusicPlayerScreen } from '../../screens/musicPlayer/MusicPlayerScreen';
import { PhotoViewerScreen } from '../../screens/photoViewer/PhotoViewerScreen';
import { VideoPlayerScreen } from '../../screens/videoPlayer/VideoPlayerScreen';
import type { AreaRoutes } from './areaRoutes';

declare module '../../shared/routes' {
  interface StackParams {
    Videos: undefined;
    Music: undefined;
    Photos: undefined;
    MusicPlayer: undefined;
    VideoPlayer: { media: LocalMedia };
    /** Opens on `refId`, among these photos of My Documents and then the device library's. */
    PhotoViewer: { refId: string; fileIds: string[]; withLibrary: boolean };
  }
}

export const mediaRoutes: AreaRoutes = {
  screens: [
    { name: 'Videos', component: VideosScreen, showsNowPlaying: true },
    { name: 'Music', component: MusicScreen, showsNowPlaying: true },
    { name: 'Photos', component: PhotosScreen, showsNowPlaying: true },
    {
      name: 'MusicPlayer',
      component: MusicPlayerScreen,
      options: { animation: 'slide_from_bottom', gestureDirection: 'vertical' },
    },
    // A swipe back would compete with the scrubber and with the swipe to the previous photo.
    { name: 'VideoPlayer', component: VideoPlayerScreen, options: { animation: 'fade', gestureEnabled: false } },
    { name: 'PhotoViewer', component: PhotoViewerScreen, options: { animation: 'fade', gestureEnabled: false } },
  ],
};
