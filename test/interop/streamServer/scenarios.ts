import { randomBytes } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import { createNodeFileAccess } from '../../../dev/node/fileAccess';
import { loadAndConfirm } from '../../../dev/node/lanDrivers';
import { createSocketHttpListener } from '../../../src/lan/http/socketListener';
import { createServers } from '../../../src/lan/servers';
import { createPhoneTcp } from '../../fakes/tcpSocketsModule';
import { aVideo } from '../../support/casting';

export const scenarios = {
  async playAndSeek({ address, driver, device, tvShows }) {
    const phone = createPhoneTcp('android');
    const { streamServer } = createServers({
      listenHttp: createSocketHttpListener(phone),
      fileAccess: createNodeFileAccess(),
      wifiAddress: async () => address,
      randomBytes,
    });
    const url = await streamServer.share(pathToFileURL('dev/site/media/valley.mp4').href, 'video/mp4');

    await driver.connect(device.id);
    await loadAndConfirm(driver, url, 'video/mp4', 0, aVideo());
    await driver.seek(300);
    const { position } = await tvShows({ state: 'PLAYING', uri: url, position: (seconds) => seconds > 300 });
    return { position, faults: phone.native.faults };
  },
};
