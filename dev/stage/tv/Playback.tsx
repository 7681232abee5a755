import Hls from 'hls.js';
import { noop } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { PlayerSnapshot } from '../../tv/player';

const DRIFT_SEC = { playing: 1, paused: 0.1 };

function keepInStep(video: HTMLVideoElement, { state, positionSec, isLive, volume, muted }: PlayerSnapshot) {
  const drift = Math.abs(video.currentTime - positionSec);
  if (!isLive && drift > DRIFT_SEC[state === 'playing' ? state : 'paused']) video.currentTime = positionSec;
  video.volume = volume / 100;
  // A browser plays sound only once its page has been clicked.
  video.muted = muted || !navigator.userActivation.hasBeenActive;
  if (state === 'playing') video.play().catch(noop);
  else video.pause();
}

/** Shows what a stand-in TV plays. The TV keeps the time, and this follows it. */
export function Playback({ url, snapshot }: { url: string; snapshot: PlayerSnapshot }) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const isHls = /mpegurl/i.test(snapshot.mime ?? '') || /\.m3u8(\?|$)/i.test(url);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isHls) return;
    const hls = new Hls();
    // hls.js needs CORS, which a DLNA TV and the browser's own player do not.
    hls.on(Hls.Events.ERROR, (_event, { fatal }) => {
      if (!fatal) return;
      hls.detachMedia();
      video.src = url;
    });
    hls.loadSource(url);
    hls.attachMedia(video);
    return () => hls.destroy();
  }, [url, isHls]);

  useEffect(() => {
    if (videoRef.current) keepInStep(videoRef.current, snapshot);
  }, [snapshot]);

  return <video ref={videoRef} src={isHls ? undefined : url} playsInline />;
}
