import { createStore } from 'zustand/vanilla';
import type { StageSide } from '../host/parts';
import { dial } from '../rpc/dial';
import { mirrorStore } from '../rpc/sharing';

/** What each panel is given. */
export type Stage = Awaited<ReturnType<typeof connectStage>>;
export type StageTv = Stage['tvs'][number];

export async function connectStage(onClose: (reason: string) => void) {
  const host = await dial<StageSide & { appUrl: string }>(new URL('/link/stage', location.href), {}, onClose);
  // A browser may deny storage to a frame from another site, and 127.0.0.1 is not localhost.
  const { hostname } = new URL(host.appUrl);
  if (location.hostname !== hostname) location.hostname = hostname;

  const tvs = await Promise.all(
    host.tvs.map(async (tv) => ({
      ...tv,
      player: await mirrorStore(tv.watchPlayer),
      condition: await mirrorStore(tv.watchCondition),
    })),
  );

  const inUse = tvs.find(({ player }) => ['loading', 'playing', 'paused'].includes(player.getState().state));
  const shownTv = createStore(() => ({ tv: inUse ?? tvs[0] }));
  for (const tv of tvs) {
    tv.player.subscribe(({ loadCount }, before) => loadCount > before.loadCount && shownTv.setState({ tv }));
  }

  const launches = createStore(() => 0);
  return {
    host,
    phone: await mirrorStore(host.phone.watch),
    tvs,
    shownTv,
    launches,
    restartApp: () => launches.setState((count) => count + 1),
  };
}
