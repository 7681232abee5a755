import { setTimeout as sleep } from 'node:timers/promises';
import { attempt } from 'es-toolkit';
import type { RequestHandler } from 'express';
import { controlPath } from './description';
import type { DlnaQuirks } from './quirks';
import { Fault, readRequest, writeFault, writeResponse, type Actions } from './wire';

const LONGEST_LOG = 5_000;

/** A slow TV takes requests and never answers them. A refusing one still says what it is doing. */
export type Condition = 'normal' | 'slow' | 'refusing' | 'unplugged';

/** An action's name, when it came, and its arguments. */
export type DlnaRequest = { type: string; at: number } & Record<string, unknown>;

interface Parts {
  services: Partial<Record<string, Actions>>;
  commands: DlnaRequest[];
  quirks: () => DlnaQuirks;
  condition: () => Condition;
}

/** Answers SOAP requests. It is as strict as the strictest renderer about how they are written. */
export function controlHandler({ services, commands, quirks, condition }: Parts): RequestHandler {
  let requests = 0;
  let questions = 0;

  return async (request, response) => {
    const header = /^"(urn:schemas-upnp-org:service:(\w+):\d)#(\w+)"$/.exec(request.get('SOAPACTION') ?? '');
    const [, type = '', service = '', action = ''] = header ?? [];
    const [, inputs] = attempt(() => readRequest(String(request.body), action));
    if (request.originalUrl !== controlPath(service, quirks())[1]) return void response.sendStatus(404);
    if (!inputs) return void response.sendStatus(400);
    if (commands.push({ ...inputs, type: action, at: Date.now() }) > LONGEST_LOG) commands.shift();

    const isQuestion = action.startsWith('Get');
    if (++requests % quirks().dropsEvery === 0) return void request.socket.destroy();
    if (condition() === 'slow' || (isQuestion && ++questions % quirks().ignoresEvery === 0)) return;
    if (quirks().replyDelayMs > 0) await sleep(quirks().replyDelayMs, null, { ref: false });
    if (request.socket.destroyed) return;

    try {
      const perform = services[service]?.[action];
      if (!perform) throw new Fault(401);
      if (service !== 'ConnectionManager' && inputs.InstanceID !== '0') throw new Fault(718);
      if (condition() === 'refusing' && !isQuestion) throw new Fault(501);
      response.send(writeResponse(type, action, (await perform(inputs)) ?? {}, quirks()));
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      if (error.code === null) response.sendStatus(500);
      else response.status(quirks().oddSoap ? 200 : 500).send(writeFault(error.code, quirks()));
    }
  };
}
