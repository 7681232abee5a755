import { describe, expect } from 'vitest';
import { createNodeSockets } from '../../../dev/node/sockets';
import { eventually, testEachHome } from '../home';
import { serve } from '../serve';

const aRenderer = (controlUrl, name = 'Impostor') =>
  `<root><device><UDN>uuid:bad</UDN><friendlyName>${name}</friendlyName><serviceList><service>
  <serviceType>urn:schemas-upnp-org:service:AVTransport:1</serviceType><controlURL>${controlUrl}</controlURL>
  </service></serviceList></device></root>`;

function pourForever(response) {
  const pour = () => response.write(Buffer.alloc(64 * 1024, '<a>'));
  response.on('drain', pour);
  pour();
}

const badBodies = {
  'malformed XML': (response) => response.send('<root><device <<</root></Envelope>'),
  'half a document': (response) => response.send(aRenderer('/control').slice(0, -10)),
  'a web page': (response) => response.send('<!doctype html><h1>Router login</h1>'),
  'huge XML': (response) => response.send(aRenderer('/control', 'x'.repeat(300_000))),
  'XML nested without end': (response) => response.send(`<root>${'<device>'.repeat(20_000)}</root>`),
  'entities that multiply': (response) =>
    response.send(`<!DOCTYPE root [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;">]>${aRenderer('/control', '&b;')}`),
  'a reply that never ends': pourForever,
};

/** A device beside the good TV, which answers each search with these locations and each request with `respond`. */
async function addImpostor({ network, onFinished }, respond, locations = (site) => [site.url('description.xml')]) {
  const requests = [];
  const site = await serve((request, response) => {
    requests.push(request.url);
    respond(response);
  });
  const socket = await createNodeSockets('127.0.0.1').openUdp();
  const stopAnswering = network.onSearch((_, from) => {
    for (const location of locations(site)) {
      socket.send(Buffer.from(`HTTP/1.1 200 OK\r\nLOCATION: ${location}\r\n\r\n`), from).catch(() => {});
    }
  });
  onFinished(() => [stopAnswering, socket.close, site.close].forEach((close) => close()));
  return requests;
}

async function expectOnlyTheGoodTv({ driver, finds, found, id }) {
  await finds();
  expect(await driver.findAt('127.0.0.1', null)).toMatchObject([{ id }]);
  expect([...found.keys()]).toEqual([id]);
}

/** A phone connected to the good TV, whose later requests all get `respond`'s answer. */
async function connectThenGarble({ addPhone, id, onFinished }, respond, timings?) {
  let closed = 0;
  const site = await serve((_, response) => respond(response.on('close', () => closed++)));
  onFinished(site.close);
  let isGarbled = false;
  const { driver } = addPhone({ timings, fetch: (url, init) => fetch(isGarbled ? site.url('') : url, init) });
  await eventually(() => driver.connect(id));
  isGarbled = true;
  return { driver, hangsUp: () => eventually(() => expect(closed).toBeGreaterThan(0)) };
}

describe('a scan lists only the good TV, beside a device that sends', () =>
  testEachHome('dlna', [
    ...Object.entries({ ...badBodies, 'nothing at all': () => {} }).map(([name, respond]) => [
      name,
      { missesSearches: 2 },
      async (home) => {
        const requests = await addImpostor(home, respond);
        await expectOnlyTheGoodTv(home);
        expect(requests).toContain('/description.xml');
      },
    ]),
    [
      'a description URL on another host',
      {},
      async (home) => {
        const elsewhere = (site) => [site.url('').replace('127.0.0.1', 'localhost')];
        const requests = await addImpostor(home, (response) => response.send(aRenderer('/control')), elsewhere);
        await expectOnlyTheGoodTv(home);
        expect(requests).toEqual([]);
      },
    ],
    [
      'a control URL on another host',
      {},
      async (home) => {
        await addImpostor(home, (response) =>
          response.send(aRenderer(`http://localhost:${response.socket.localPort}/`)),
        );
        await expectOnlyTheGoodTv(home);
      },
    ],
    [
      'a redirect',
      {},
      async (home) => {
        const requests = await addImpostor(home, (response) => response.redirect('/elsewhere'));
        await expectOnlyTheGoodTv(home);
        expect(new Set(requests)).toEqual(new Set(['/description.xml']));
      },
    ],
    [
      'a flood of replies, whose descriptions never come',
      { missesSearches: 6, searchDelayMs: 300 },
      async (home) => {
        let replies = 0;
        const flood = (site) => Array.from({ length: 300 }, () => site.url(`${replies++}.xml`));
        const requests = await addImpostor(home, () => {}, flood);
        void home.driver.scan(15_000);
        await eventually(() => expect([...home.found.keys()]).toEqual([home.id]));
        expect(replies).toBeGreaterThan(2_000);
        expect(requests.length).toBeLessThanOrEqual(16);
      },
    ],
  ]));

describe('a poll fails cleanly on', () =>
  testEachHome('dlna', [
    ...Object.entries(badBodies).map(([name, respond]) => [
      name,
      {},
      async (home) => {
        const { driver, hangsUp } = await connectThenGarble(home, respond);
        await expect(driver.getPosition()).rejects.toMatchObject({ name: 'CastError', code: 'badReply' });
        await hangsUp();
      },
    ]),
    [
      'a reply that stalls half-way',
      {},
      async (home) => {
        const stall = (response) => response.write('<s:Envelope>');
        const { driver, hangsUp } = await connectThenGarble(home, stall, { commandMs: 800 });
        await expect(driver.getPosition()).rejects.toMatchObject({ name: 'CastError', code: 'timeout' });
        await hangsUp();
      },
    ],
    [
      'HTTP 403 from a TV with an access list',
      {},
      async (home) => {
        const { driver } = await connectThenGarble(home, (response) => response.sendStatus(403));
        await expect(driver.getPosition()).rejects.toMatchObject({ name: 'CastError', code: 'notAllowed' });
      },
    ],
  ]));
