import { useEffect, useImperativeHandle, useRef } from 'react';
import type { Viewfinder, ViewfinderProps } from '../../src/ports/camera';
import { PAN_SEC, sceneFacing } from '../capture/scenery';
import type { Connection } from './connection';

const sineEasing = 'cubic-bezier(0.37, 0, 0.63, 1)';

export function createViewfinder({ host }: Connection): Viewfinder {
  return function DrawnViewfinder({ ref, mode, facing, flash, onReady, onFailed }: ViewfinderProps) {
    const picture = useRef<HTMLImageElement>(null);
    const pan = useRef<Animation>(undefined);

    useEffect(() => {
      pan.current = picture.current?.animate(
        { objectPosition: ['0% 50%', '100% 50%'] },
        { duration: (PAN_SEC / 2) * 1000, direction: 'alternate', iterations: Infinity, easing: sineEasing },
      );
    }, []);

    useImperativeHandle(ref, () => {
      const aim = () => ({ facing, atSec: Number(pan.current?.currentTime ?? 0) / 1000 });
      return {
        takePhoto: () => host.capture.takePhoto(aim()),
        film(stop) {
          const stopped = new Promise<void>((resolve) => stop.addEventListener('abort', () => resolve()));
          return host.capture.film(aim(), () => stopped);
        },
      };
    }, [facing]);

    const isLit = mode === 'video' && flash === 'on';
    return (
      <img
        ref={picture}
        alt=""
        src={`data:image/svg+xml,${encodeURIComponent(sceneFacing(facing))}`}
        onLoad={onReady}
        onError={onFailed}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          filter: isLit ? 'brightness(1.2)' : 'none',
        }}
      />
    );
  };
}
