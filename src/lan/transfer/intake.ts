import { sumBy } from 'es-toolkit/math/sumBy';
import pLimit from 'p-limit';
import type { UploadOffer } from '../../ports/transferServer';
import { MAX_UPLOAD_BYTES } from '../../shared/uploads';
import type { Exchange } from '../http/exchange';
import { newToken, type Hosting } from '../http/hosting';
import { Refusal } from './refusal';
import { startUpload, type Upload, type UploadOutcome, type UploadSetting } from './upload';

const MAX_RUNNING_UPLOADS = 8;

export type Intake = ReturnType<typeof createIntake>;

/** The uploads of one run of the server, each known to its sender by a ticket. */
export function createIntake(setting: Hosting & UploadSetting) {
  const running = new Map<string, Upload>();
  // Kept afterwards, since a browser cut off in mid-upload sees no answer and has to ask why.
  const outcomes = new Map<string, Promise<UploadOutcome>>();
  const inTurn = pLimit(1);
  let isClosed = false;

  async function admit(offer: UploadOffer): Promise<string> {
    if (isClosed) throw new Refusal('stopped');
    if (offer.sizeBytes > MAX_UPLOAD_BYTES) throw new Refusal('tooLarge');
    if (running.size >= MAX_RUNNING_UPLOADS) throw new Refusal('busy');
    const reservedBytes = sumBy([...running.values()], (upload) => upload.bytesToCome());
    const answer = await setting.callbacks.admit(offer, reservedBytes);
    if ('refusal' in answer) throw new Refusal(answer.refusal);

    const ticket = newToken(setting);
    const upload = startUpload({ ...answer, sizeBytes: offer.sizeBytes }, setting);
    const outcome = upload.outcome.finally(() => running.delete(ticket));
    running.set(ticket, upload);
    outcomes.set(ticket, outcome);
    return ticket;
  }

  async function savedFile(ticket: string) {
    const outcome = await outcomes.get(ticket);
    if (!outcome) throw new Refusal('badRequest');
    if ('failure' in outcome) throw new Refusal(outcome.failure);
    return outcome;
  }

  const stopAll = () => running.forEach((upload) => upload.end('stopped'));

  return {
    admit: (offer: UploadOffer) => inTurn(admit, offer),
    receive(ticket: string, exchange: Exchange) {
      running.get(ticket)?.receive(exchange);
      return savedFile(ticket);
    },
    giveUp(ticket: string, reason: 'cancelled' | 'interrupted') {
      running.get(ticket)?.end(reason);
      return savedFile(ticket);
    },
    async close() {
      isClosed = true;
      stopAll();
      // One more may be in the middle of being admitted.
      await inTurn(stopAll);
      await Promise.all(outcomes.values());
    },
  };
}
