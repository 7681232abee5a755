import { z } from 'zod';
import { bodyLengthOf, pathOf, respondWithText, type Exchange, type Route } from '../http/exchange';
import type { Gate } from './gate';
import type { Intake } from './intake';
import { inBlocks } from './multipart';
import { Refusal } from './refusal';

const MAX_JSON_BYTES = 8 * 1024;
const JSON_HEADERS = { 'Content-Type': 'application/json', 'X-Content-Type-Options': 'nosniff' };

const entrySchema = z.object({ code: z.string() });
const offerSchema = z.object({
  name: z.string().max(1024),
  mime: z.string().max(255).default(''),
  sizeBytes: z.int().min(0),
});
const givingUpSchema = z.object({ reason: z.enum(['cancelled', 'interrupted']) });

interface TransferParts {
  origin: () => string;
  gate: Gate;
  intake: Intake;
  servePage: Route;
  stallMs: number;
}

/**
 * The page's side of a transfer, in order:
 * - POST /pass with `{ code }` gives `{ pass }`, the bearer token for the rest.
 * - POST /uploads with `{ name, mime, sizeBytes }` gives `{ ticket }`.
 * - POST /uploads/<ticket> with the file as multipart gives `{ name }`. DELETE there, with `{ reason }`, gives it up.
 *
 * Any of them can answer `{ refusal }` instead.
 */
export function createTransferRoute({ origin, gate, intake, servePage, stallMs }: TransferParts): Route {
  async function readJson<Value>(exchange: Exchange, schema: z.ZodType<Value>): Promise<Value> {
    const length = bodyLengthOf(exchange);
    // Another website cannot send this type without a preflight, and none is ever granted.
    const isJson = exchange.headers['content-type']?.startsWith('application/json');
    if (!length || length > MAX_JSON_BYTES || !isJson) throw new Refusal('badRequest');
    const deadline = setTimeout(exchange.hangUp, stallMs);
    try {
      let text = '';
      for await (const block of inBlocks(exchange.body, length)) text += new TextDecoder().decode(block);
      return schema.parse(JSON.parse(text));
    } catch {
      throw new Refusal('badRequest');
    } finally {
      clearTimeout(deadline);
    }
  }

  async function act(exchange: Exchange): Promise<object> {
    const action = `${exchange.method} ${pathOf(exchange)}`;
    if (action === 'POST /pass') return { pass: gate.enter((await readJson(exchange, entrySchema)).code) };
    gate.check(exchange.headers.authorization);
    if (action === 'POST /uploads') return { ticket: await intake.admit(await readJson(exchange, offerSchema)) };
    const ticket = /^(?:POST|DELETE) \/uploads\/(\w+)$/.exec(action)?.[1];
    if (!ticket) throw new Refusal('badRequest');
    if (exchange.method === 'POST') return intake.receive(ticket, exchange);
    return intake.giveUp(ticket, (await readJson(exchange, givingUpSchema)).reason);
  }

  async function answer(exchange: Exchange): Promise<[status: number, body: object]> {
    try {
      return [200, await act(exchange)];
    } catch (error) {
      const { status, reason } = error instanceof Refusal ? error : new Refusal('notSaved');
      return [status, { refusal: reason }];
    }
  }

  return async (exchange) => {
    const { method, headers } = exchange;
    // Under any other name this could be a website that has pointed its own name at the phone.
    const isOwnAddress = `http://${headers.host}` === origin();
    if (method === 'GET' || method === 'HEAD') {
      return isOwnAddress ? servePage(exchange) : respondWithText(exchange, 302, { Location: origin() });
    }
    if (!isOwnAddress || (headers.origin ?? origin()) !== origin()) return respondWithText(exchange, 403);
    const [status, body] = await answer(exchange);
    return respondWithText(exchange, status, JSON_HEADERS, JSON.stringify(body));
  };
}
