import { NativeEventEmitter, NativeModules, type NativeModule } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { Sockets } from '../ports/sockets';
import type { Wifi } from '../ports/wifi';
import { CastError } from '../shared/castError';
import type { TcpModule } from './tcp/nativeTcp';
import { createTcpSockets } from './tcp/tcpSockets';
import { openUdpSocket } from './udpSocket';

export function createSockets(wifi: Wifi): Sockets {
  const module = NativeModules.TcpSockets as TcpModule & NativeModule;
  return {
    ...createTcpSockets({ module, events: new NativeEventEmitter(module), base64: { fromByteArray, toByteArray } }),
    async openUdp() {
      const address = await wifi.address();
      if (!address) throw new CastError('noWifi');
      return openUdpSocket(address);
    },
  };
}
