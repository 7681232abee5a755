import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { Player } from '../player';
import { controlHandler, type Condition, type DlnaRequest } from './control';
import { describeDialDevice, describeRenderer, DIAL_PATH, RENDERER_PATH, type Identity } from './description';
import { noDlnaQuirks, type DlnaQuirks } from './quirks';
import { answerSearches } from './searchAnswers';
import { createServices } from './services';
import type { SsdpHub } from './ssdpHub';

interface DlnaRendererOptions extends Identity {
  /** A loopback address. */
  address: string;
  player: Player;
  ssdp: SsdpHub;
  quirks?: Partial<DlnaQuirks>;
}

export type DlnaRenderer = Awaited<ReturnType<typeof startDlnaRenderer>>;

/** A stand-in TV that speaks SSDP and SOAP. It shares no code with the driver, so that they cannot share a mistake. */
export async function startDlnaRenderer(options: DlnaRendererOptions) {
  const { id, name, model, address, player, ssdp } = options;
  const identity = { id, name, model };
  const commands: DlnaRequest[] = [];
  let chosenQuirks = { ...noDlnaQuirks, ...options.quirks };
  let condition: Condition = 'normal';

  const quirks = () => chosenQuirks;
  const { services, ...viewer } = createServices(player, quirks);

  const server = express()
    .use((request, response, next) => {
      response.type('text/xml');
      if (condition === 'unplugged') request.socket.destroy();
      else next();
    })
    .get(RENDERER_PATH, (_, response) => {
      response.send(quirks().emptyFirstDescription ? '' : describeRenderer(identity, origin, quirks()));
      chosenQuirks = { ...chosenQuirks, emptyFirstDescription: false };
    })
    .get(DIAL_PATH, (_, response) => void response.send(describeDialDevice(identity, quirks())))
    .use(express.text({ type: 'text/xml' }), controlHandler({ services, commands, quirks, condition: () => condition }))
    .listen(0, address);
  await once(server, 'listening');
  const origin: string = `http://${address}:${(server.address() as AddressInfo).port}`;

  function announceId() {
    if (quirks().changesId) identity.id = `uuid:${randomUUID()}`;
    return condition === 'unplugged' ? null : identity.id;
  }
  const stopAnswering = await answerSearches(ssdp, { address, origin, quirks, announceId });

  return {
    ...viewer,
    /** What senders have asked for, oldest first. */
    commands,
    descriptionUrl: origin + RENDERER_PATH,
    setQuirks(changes: Partial<DlnaQuirks>) {
      chosenQuirks = { ...chosenQuirks, ...changes };
    },
    setCondition(next: Condition) {
      if (next === 'unplugged') server.closeAllConnections();
      condition = next;
    },
    async close() {
      await stopAnswering();
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
