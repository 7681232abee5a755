import { createStore } from 'zustand/vanilla';
import { shareStore } from '../../rpc/sharing';
import type { Condition } from '../../tv/dlna/control';
import type { PlayerSnapshot } from '../../tv/player';
import type { HostContext, HostPart } from '../part';

const CLOCK_MS = 500;

export function tvsPart({ tvs }: HostContext) {
  const sets = tvs.map((tv) => ({ tv, condition: createStore<Condition>(() => 'normal') }));

  return {
    forStage: (signal) =>
      sets.map(({ tv, condition }) => ({
        name: tv.name,
        protocols: tv.protocols,
        remote: tv.player,
        watchCondition: shareStore(condition, signal),
        setCondition(next: Condition) {
          tv.setCondition(next);
          condition.setState(next);
        },
        watchPlayer(listener: (snapshot: PlayerSnapshot) => void) {
          const report = () => listener(tv.player.snapshot());
          const clock = setInterval(() => tv.player.snapshot().state === 'playing' && report(), CLOCK_MS);
          signal.addEventListener('abort', () => clearInterval(clock));
          signal.addEventListener('abort', tv.player.on('changed', report));
          report();
        },
      })),
  } satisfies HostPart;
}
