import type { CapturePorts } from '../ports/capturePorts';
import { findLeftovers } from './capture/leftovers';
import { PhoneViewfinder } from './capture/PhoneViewfinder';
import { recorder } from './capture/recorder';

export const createCapturePorts = (): CapturePorts => ({
  Viewfinder: PhoneViewfinder,
  recorder,
  findLeftovers,
});
