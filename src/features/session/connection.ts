import { noop } from 'es-toolkit/function/noop';
import type { FoundDevice } from '../../ports/castDriver';
import { CastError, castErrorCode } from '../../shared/castError';
import { withDeadline } from '../../shared/deadline';
import type { Tv } from '../devices/tvs';
import type { SessionCore } from './core';

/** Both halves of a TV share an address, so when one has moved the other has too. */
function withDevice(tv: Tv, found: FoundDevice): Tv {
  const devices = tv.devices.map((device) => (device.id === found.id ? found : { ...device, address: found.address }));
  return { ...tv, devices: devices as Tv['devices'] };
}

async function reach({ drivers, wifi, timings }: SessionCore, device: FoundDevice): Promise<FoundDevice> {
  if (!wifi.getState().address) throw new CastError('noWifi');
  void drivers[device.protocol === 'dlna' ? 'cast' : 'dlna'].disconnect();
  return withDeadline(drivers[device.protocol].connect(device.id, device), timings.scanMs + timings.commandMs);
}

/** Connects through the first of these devices that answers, finding it again if it has moved. */
export async function connectTo(
  core: SessionCore,
  turn: AbortSignal,
  tv: Tv,
  devices: readonly FoundDevice[] = tv.devices,
): Promise<boolean> {
  core.dispatch({ type: 'connectStarted', tv });
  let lastError: unknown;
  for (const device of devices) {
    try {
      const reached = withDevice(tv, await reach(core, device));
      if (turn.aborted) return false;
      core.dispatch({ type: 'connected', tv: reached, deviceId: device.id });
      core.notices.watch(core.savedDevices.rememberAsLast(reached));
      return true;
    } catch (error) {
      if (turn.aborted) return false;
      lastError = error;
    }
  }
  core.dispatch({ type: 'failed', failure: { step: 'connect', code: castErrorCode(lastError) } });
  return false;
}

/** Stops the TV that is being left. If it has gone quiet, the next one does not wait for it. */
export const stopBeforeLeaving = (core: SessionCore): Promise<void> =>
  withDeadline(
    core.ask((driver) => driver.stop()),
    core.timings.slowStartMs,
  ).catch(noop);
