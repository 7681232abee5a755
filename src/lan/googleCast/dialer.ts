import { noop } from 'es-toolkit/function/noop';
import type { FoundDevice } from '../../ports/castDriver';
import type { Endpoint, Sockets } from '../../ports/sockets';
import { CastError } from '../../shared/castError';
import { withDeadline } from '../../shared/deadline';
import { createChannel, type Channel } from './channel';
import { canonicalId, describedDevice, endpointOf } from './devices';
import type { Discovery } from './discovery';
import type { ReceiverStatus } from './messages';
import { namespaces, PLATFORM_ID } from './protocol';

/** Not every receiver describes itself. Those that do, do it about as fast as they give their status. */
const DESCRIPTION_GRACE_MS = 200;

export interface Call {
  device: FoundDevice;
  channel: Channel;
  status: ReceiverStatus;
}

/** Opens connections to TVs, wherever they have moved to. */
export function createDialer(sockets: Sockets, discovery: Discovery, commandMs: number) {
  async function greet(at: Endpoint) {
    const connection = await sockets.connectTls(at, commandMs / 2).catch(() => {
      throw new CastError('unreachable', `No Cast receiver answers at ${at.address}:${at.port}`);
    });
    const channel = createChannel(connection);
    const ask = (namespace: string, type: string) => channel.request(PLATFORM_ID, namespace, { type }, commandMs);
    const description = ask(namespaces.discovery, 'GET_DEVICE_INFO').catch(() => null);
    try {
      const status = (await ask(namespaces.receiver, 'GET_STATUS'))?.receiverStatus;
      if (!status) throw new CastError('badReply', 'The TV gave no status');
      const info = await withDeadline(description, DESCRIPTION_GRACE_MS).catch(() => null);
      return { channel, status, info };
    } catch (error) {
      channel.close();
      throw error;
    }
  }

  /** The router may have handed a TV's old address to the TV next door. */
  async function dialLastAddress(device: FoundDevice): Promise<Call> {
    const { channel, status, info } = await greet(endpointOf(device));
    if (info?.deviceId && canonicalId(info.deviceId) !== device.id) {
      channel.close();
      throw new CastError('unreachable', 'Another TV has taken this address');
    }
    return { channel, status, device: { ...device, lastSeen: new Date().toISOString() } };
  }

  /** Searches while it tries the last address, since a stale one can take seconds to fail. */
  async function dial(id: string, remembered?: FoundDevice): Promise<Call> {
    const lastKnown = discovery.lastSeen(id) ?? remembered;
    let stopBrowsing = noop;
    const sighting = new Promise<FoundDevice>((resolve) => {
      stopBrowsing = discovery.browse((device) => device.id === id && resolve(device));
    });
    try {
      if (!lastKnown) throw new CastError('unreachable', 'The TV was not found on this network');
      return await dialLastAddress(lastKnown);
    } catch (error) {
      const device = await withDeadline(sighting, commandMs / 3).catch(() => null);
      if (!device) throw error;
      return { ...(await greet(endpointOf(device))), device };
    } finally {
      stopBrowsing();
    }
  }

  async function findAt(at: Endpoint): Promise<FoundDevice> {
    const { channel, info } = await greet(at);
    channel.close();
    const described = describedDevice(at, info);
    const known = info?.deviceId ? undefined : discovery.lastSeenAt(described.controlUrl);
    const device = known ? { ...known, lastSeen: described.lastSeen } : described;
    discovery.report(device);
    return device;
  }

  return { dial, findAt };
}
