import { sortBy } from 'es-toolkit/array/sortBy';
import type { FoundDevice } from '../../ports/castDriver';

/** One physical TV, which is two devices when it speaks both protocols. */
export interface Tv {
  name: string;
  model: string;
  audioOnly: boolean;
  /** DLNA first. */
  devices: [FoundDevice, ...FoundDevice[]];
}

const withoutPrefix = (name: string) => name.replace(/^\s*\[[^\]]*\]/, '').trim() || name;
const comparable = (name: string) => withoutPrefix(name).normalize().toLowerCase();

const isOtherHalf = (half: FoundDevice, device: FoundDevice) =>
  half.protocol !== device.protocol &&
  half.address === device.address &&
  comparable(half.name) === comparable(device.name);

/** Keeps the order in which the TVs first answered, so that rows do not move under a finger. */
export function groupIntoTvs(devices: readonly FoundDevice[]): Tv[] {
  const groups: Tv['devices'][] = [];
  for (const device of devices) {
    const group = groups.find((halves) => halves.every((half) => isOtherHalf(half, device)));
    if (group) group.push(device);
    else groups.push([device]);
  }
  return groups.map((group) => ({
    name: withoutPrefix(group[0].name),
    model: group.find(({ model }) => model)?.model ?? '',
    audioOnly: group.every(({ audioOnly }) => audioOnly),
    devices: sortBy(group, [({ protocol }) => Number(protocol === 'cast')]) as Tv['devices'],
  }));
}

export const isSameTv = (one: Tv | null, other: Tv | null): boolean =>
  !!one?.devices.some(({ id }) => other?.devices.some((device) => device.id === id));
