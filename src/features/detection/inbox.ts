import { limits, TOPIC_KEY, type DetectorMessage } from '../../injected/detector/messages';
import { keepLatest } from './keepLatest';
import { parseMessage } from './messageSchema';

const OPENING = new RegExp(`^\\{"${TOPIC_KEY}":"(\\w{1,40})","kind":"(report|manifest|text|tap)"`);
const MAX_WAITING = 64;
const CHARACTERS_PER_TURN = 200_000;

/**
 * Holds a page's messages unread until they are asked for, so that a flood costs one short match each. A frame's newer
 * report replaces its older one, and each kind has its own bounded queue.
 */
export function createInbox() {
  const waiting = new Map(['tap', 'manifest', 'text', 'report'].map((kind) => [kind, new Map<string, string>()]));

  return {
    /** False if it is not the detector's. */
    add(raw: string): boolean {
      const [, topic = '', kind = ''] = (raw.length <= limits.message && OPENING.exec(raw)) || [];
      const queue = waiting.get(kind);
      if (queue) keepLatest(queue, topic, raw, MAX_WAITING);
      return !!queue;
    },
    /** As many as can be read without holding up the screen. A report comes after the texts that it refers to. */
    take(): DetectorMessage[] {
      const messages: DetectorMessage[] = [];
      let room = CHARACTERS_PER_TURN;
      for (const queue of waiting.values()) {
        for (const [topic, raw] of queue) {
          if (room <= 0) return messages;
          room -= raw.length;
          queue.delete(topic);
          const message = parseMessage(raw);
          if (message) messages.push(message);
        }
      }
      return messages;
    },
    isEmpty: () => [...waiting.values()].every((queue) => queue.size === 0),
  };
}
