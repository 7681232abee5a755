import { createNodeServiceBrowser } from '../../../dev/node/serviceBrowser';
import { createNodeSockets } from '../../../dev/node/sockets';
import { createGoogleCastDriver } from '../../../src/lan/googleCast/driver';
import { standardTimings } from '../../../src/shared/timings';

const driver = createGoogleCastDriver({
  sockets: createNodeSockets('127.0.0.1'),
  serviceBrowser: createNodeServiceBrowser({ multicastFrom: '127.0.0.1' }),
  timings: standardTimings,
});

driver.on('deviceFound', (device) => {
  console.log(JSON.stringify(device));
  process.exit();
});
void driver.scan(standardTimings.scanMs);
