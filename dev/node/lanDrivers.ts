import { createLan } from '../../src/lan/lan';
import type { CastDrivers, FoundDevice, TvStatus, CastDriver } from '../../src/ports/castDriver';
import { CastError } from '../../src/shared/castError';
import { standardTimings } from '../../src/shared/timings';
import { createNodeServiceBrowser } from './serviceBrowser';
import { createNodeSockets } from './sockets';

/** The app's drivers on the real network that this address belongs to. */
export function createLanDrivers(address: string): CastDrivers {
  return createLan({
    sockets: createNodeSockets(address),
    serviceBrowser: createNodeServiceBrowser({ multicastFrom: address }),
    fetch,
    timings: standardTimings,
  }).drivers;
}

/** Resolves with the first device that `isWanted` accepts, or with null once the scan is over. */
export function scanFor(drivers: CastDriver[], isWanted: (device: FoundDevice) => boolean = () => true) {
  return new Promise<FoundDevice | null>((resolve, reject) => {
    for (const driver of drivers) driver.on('deviceFound', (device) => isWanted(device) && resolve(device));
    Promise.all(drivers.map((driver) => driver.scan(standardTimings.scanMs))).then(() => resolve(null), reject);
  });
}

/** Loads an item and resolves once the driver has seen it play. */
export function loadAndConfirm(driver: CastDriver, ...item: Parameters<CastDriver['load']>): Promise<TvStatus> {
  let stopListening: () => void;
  return new Promise<TvStatus>((resolve, reject) => {
    stopListening = driver.on('stateChanged', (status) => {
      if (status.state === 'loading' || status.url !== item[0]) return;
      if (status.missedStart) reject(new CastError('resumeRefused'));
      else if (status.state !== 'stopped' || status.stopReason === 'finished') resolve(status);
      else reject(new CastError(status.errorCode ?? 'playbackFailed'));
    });
    driver.load(...item).catch(reject);
  }).finally(() => stopListening());
}
