import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../../ports/camera';
import { moveOutOfCache } from './leftovers';

const STOP_AGAIN_MS = 250;

function cameraOf(view: () => CameraView | null): Camera {
  return {
    async takePhoto() {
      const photo = await view()?.takePictureAsync({ quality: 0.9 });
      return { path: await moveOutOfCache(photo?.uri), width: photo?.width, height: photo?.height };
    },
    async film(stop) {
      const stopIfAsked = () => stop.aborted && view()?.stopRecording();
      stop.addEventListener('abort', stopIfAsked);
      // iOS ignores a stop that comes before it has begun to write.
      const insisting = setInterval(stopIfAsked, STOP_AGAIN_MS);
      try {
        const clip = await view()?.recordAsync({ codec: 'avc1' });
        return { path: await moveOutOfCache(clip?.uri) };
      } finally {
        clearInterval(insisting);
        stop.removeEventListener('abort', stopIfAsked);
      }
    },
  };
}

export function PhoneViewfinder({ ref, mode, facing, flash, hasSound, onReady, onFailed }: ViewfinderProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => cameraOf(() => view.current), []);
  return (
    <CameraView
      ref={view}
      mode={mode === 'photo' ? 'picture' : 'video'}
      facing={facing}
      flash={facing === 'front' && flash === 'on' ? 'screen' : flash}
      enableTorch={mode === 'video' && flash === 'on'}
      mute={!hasSound}
      videoQuality="1080p"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFailed}
      style={StyleSheet.absoluteFill}
    />
  );
}
