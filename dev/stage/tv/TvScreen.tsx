import { useStore } from 'zustand';
import { formatClock } from '../../../src/i18n/format';
import type { PlayerSnapshot } from '../../tv/player';
import type { StageTv } from '../connection';
import { Playback } from './Playback';

const protocolNames = { dlna: 'DLNA', cast: 'Google Cast' };

export function TvCard({ title, note }: { title: string; note: string }) {
  return (
    <div className="tv-card">
      <strong>{title}</strong>
      <span>{note}</span>
    </div>
  );
}

function Caption({ title, state, positionSec, durationSec, isLive, muted }: PlayerSnapshot) {
  const times = [positionSec, durationSec].flatMap((seconds) => (seconds === null ? [] : formatClock(seconds)));
  return (
    <div className="tv-caption">
      <strong>{title}</strong>
      {muted && <span>Muted</span>}
      {state === 'paused' && <span>Paused</span>}
      <span>{isLive ? 'Live' : times.join(' / ')}</span>
    </div>
  );
}

export function TvScreen({ name, protocols, ...tv }: StageTv) {
  const snapshot = useStore(tv.player);
  const condition = useStore(tv.condition);
  const { state, url, title, kind, stopReason, loadCount } = snapshot;

  if (condition === 'unplugged') return null;
  if (state === 'loading') return <TvCard title={title ?? name} note="Loading…" />;
  if (stopReason === 'failed') return <TvCard title={name} note="This TV couldn’t play what it was sent." />;
  if (state === 'stopped' || !url) {
    return <TvCard title={name} note={`Ready for ${protocols.map((each) => protocolNames[each]).join(' and ')}`} />;
  }
  if (kind === 'photo') return <img src={url} alt={title ?? ''} />;
  return (
    <>
      <Playback key={loadCount} url={url} snapshot={snapshot} />
      {kind === 'audio' && <TvCard title={title ?? name} note={name} />}
      <Caption {...snapshot} />
    </>
  );
}
