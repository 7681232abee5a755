import type { Item } from './deck';
import type { DlnaQuirks } from './quirks';
import { Fault, readMetadata } from './wire';

const answersHead = (url: string) =>
  fetch(url, { method: 'HEAD' }).then(
    ({ ok }) => ok,
    () => false,
  );

/** Decides whether the TV, and its viewer, take an item. */
export function createAdmission(quirks: () => DlnaQuirks) {
  let prompts: ((isAllowed: boolean) => void)[] = [];
  let isTrusted = false;

  async function admit(url: string, metadata: string): Promise<Item> {
    const { asksViewer, refusesEscapedMetadata, strictMetadata, formats } = quirks();
    const { refusesHttps, refusesHls, checksWithHead } = quirks();
    const details = readMetadata(metadata, quirks());
    if (asksViewer && !isTrusted && !(await new Promise((answer) => prompts.push(answer)))) throw new Fault(606);
    if (refusesEscapedMetadata && /&#?\w+;/.test(metadata)) throw new Fault(null);
    if (metadata && !details) throw new Fault(402);
    if (strictMetadata && !formats.includes(details?.mime ?? '')) throw new Fault(714);
    if (refusesHls && /mpegurl/i.test(details?.mime ?? '')) throw new Fault(714);
    if (refusesHttps && url.startsWith('https:')) throw new Fault(716);
    if (checksWithHead && !(await answersHead(url))) throw new Fault(716);
    return { url, metadata, ...details };
  }

  return {
    admit,
    isAsking: () => prompts.length > 0,
    answerPrompt(isAllowed: boolean) {
      isTrusted = isAllowed;
      prompts.forEach((answer) => answer(isAllowed));
      prompts = [];
    },
  };
}
