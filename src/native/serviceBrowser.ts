import { once } from 'es-toolkit/function/once';
import Zeroconf from 'react-native-zeroconf';
import type { ServiceBrowser } from '../ports/serviceBrowser';

export const serviceBrowser: ServiceBrowser = {
  browse(type, { onFound, onGone, onBlocked }) {
    // Each instance runs a scan of its own.
    const zeroconf = new Zeroconf();
    zeroconf.on('resolved', ({ name, ipv4: [address], port, txt }) => {
      if (address) onFound({ name, address, port, txt });
    });
    zeroconf.on('remove', onGone);
    zeroconf.on('error', ({ serviceName }) => {
      // With a name, only that one service failed to resolve.
      if (!serviceName) onBlocked();
    });
    zeroconf.scan({ type, protocol: 'tcp' });
    return once(() => {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    });
  },
};
