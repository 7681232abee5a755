import { detailsOf } from '../queue/item';
import { isCasting, isUnderWay, type Session } from '../session/state';

/** Which controls would do something if they were pressed now. */
export function usableControls(session: Session) {
  const { cast, can, playback, connection } = session;
  const details = cast && detailsOf(cast.item);
  const isConnected = connection === 'connected';
  const isRunning = isConnected && isUnderWay(session) && details?.kind !== 'photo';

  return {
    playPause: (isConnected && playback === 'stopped') || (isRunning && (can.pause || playback === 'paused')),
    seek: isRunning && can.seek && !details?.isLive,
    volume: isConnected && can.volume,
    stop: connection !== 'none' && isCasting(session),
  };
}

/** The controls that are on show but that the TV says it lacks, which the viewer is owed a reason for. */
export function lackingControls(session: Session): (keyof Session['can'])[] {
  const details = session.cast && detailsOf(session.cast.item);
  if (session.connection !== 'connected' || details?.kind === 'photo') return [];
  const matters = {
    pause: session.playback === 'playing',
    seek: isUnderWay(session) && !details?.isLive,
    volume: true,
  };
  return (['pause', 'seek', 'volume'] as const).filter((control) => matters[control] && !session.can[control]);
}
