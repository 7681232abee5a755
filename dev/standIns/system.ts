import { once } from 'es-toolkit/function/once';
import type { System, SystemEvents } from '../../src/ports/system';
import { createEmitter } from '../../src/shared/emitter';
import type { Connection } from './connection';

export function createSystem({ host, phone }: Connection): System {
  const { on, emit } = createEmitter<SystemEvents>();
  phone.subscribe(({ showing }, before) => {
    if (showing === before.showing) return;
    if (showing === 'app') emit('foreground');
    else if (before.showing === 'app') emit('background');
  });

  return {
    on,
    canRunInBackground: host.setup.canRunInBackground,
    keepRunning: (notice) => void host.phone.setNotice(notice),
    keepScreenAwake() {
      void host.phone.addWakeLocks(1);
      return once(() => void host.phone.addWakeLocks(-1));
    },
    setAppearance: (theme) => void host.phone.setAppearance(theme),
    openInOtherApp: host.phone.openLink,
  };
}
