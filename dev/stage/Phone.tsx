import { lightFormat } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Stage } from './connection';

function everySecond(tick: () => void) {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}

export function Phone({ host, phone, launches }: Stage) {
  const { appearance, hasWifi } = useStore(phone);
  const launch = useStore(launches);
  const time = useSyncExternalStore(everySecond, () => lightFormat(Date.now(), 'HH:mm'));
  return (
    <div className="phone" style={{ colorScheme: appearance === 'system' ? undefined : appearance }}>
      <div className="status-bar" aria-hidden>
        <span>{time}</span>
        <span className="island" />
        <span>{hasWifi ? 'Wi-Fi' : 'Offline'}</span>
      </div>
      <iframe
        key={launch}
        title="Phone"
        src={host.appUrl}
        allow="autoplay; camera; microphone; clipboard-read; clipboard-write; fullscreen"
      />
      <div className="home-bar" />
    </div>
  );
}
