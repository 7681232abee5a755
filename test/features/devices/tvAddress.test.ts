import { expect, it } from 'vitest';
import { parseTvAddress } from '../../../src/features/devices/tvAddress';

it.each([
  ['192.0.2.20', null],
  [' 192. 0. 2. 20\n', null],
  ['192.000.002.020', null],
  ['192,0,2,20', null],
  ['１９２．０．２．２０', null],
  ['192.0.2.20:8009', 8009],
  ['HTTP://192.0.2.20:9197/dmr', 9197],
])('reads %j', (text, port) => {
  expect(parseTvAddress(text)).toEqual({ address: '192.0.2.20', port });
});

it.each(['', 'living room', '192.0.2', '192.0.2.256', '0.0.0.0', '239.255.255.250', '192.0.2.20:70000'])(
  'refuses %j',
  (text) => expect(parseTvAddress(text)).toBeNull(),
);
