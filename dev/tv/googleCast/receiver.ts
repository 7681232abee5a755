import { noop } from 'es-toolkit';
import type { Frame } from '../../../src/lan/googleCast/frames';
import { capabilityBits, namespaces, PLATFORM_ID } from '../../../src/lan/googleCast/protocol';
import type { Player } from '../player';
import type { MdnsResponder } from './mdnsResponder';
import { createPlatform } from './platform';
import { noCastQuirks, type CastQuirks } from './quirks';
import type { CastRequest } from './requests';
import { createSenders, type Reply } from './senders';

/** Past the 8 s that the app waits. */
const SLOW_REPLY_MS = 10_000;
const LONGEST_LOG = 2_000;

type Condition = 'normal' | 'slow' | 'refusing' | 'unplugged';

interface CastReceiverOptions {
  id: string;
  name: string;
  model: string;
  /** A loopback address. */
  address: string;
  /** A free one by default. */
  port?: number;
  player: Player;
  mdns?: MdnsResponder;
  quirks?: Partial<CastQuirks>;
}

export type CastReceiver = Awaited<ReturnType<typeof startCastReceiver>>;

/** A stand-in TV that speaks Cast v2 over TLS. */
export async function startCastReceiver(options: CastReceiverOptions) {
  const { id, name, model, address, player, mdns } = options;
  const commands: CastRequest[] = [];
  let chosenQuirks = { ...noCastQuirks, ...options.quirks };
  let condition: Condition = 'normal';

  const quirks = () => (condition === 'slow' ? { ...chosenQuirks, replyDelayMs: SLOW_REPLY_MS } : chosenQuirks);
  const isReachable = () => condition !== 'unplugged';
  const capabilities = () => capabilityBits.audioOut | (quirks().audioOnly ? 0 : capabilityBits.videoOut);

  function describe(reply: Reply) {
    if (quirks().anonymous) return;
    reply({
      type: 'DEVICE_INFO',
      deviceId: id,
      friendlyName: name,
      deviceModel: model,
      deviceCapabilities: capabilities(),
    });
  }

  function onRequest(request: CastRequest, { destination, namespace }: Frame, reply: Reply) {
    if (commands.push(request) > LONGEST_LOG) commands.shift();
    const app = platform.app();
    if (condition === 'refusing' && !request.type.startsWith('GET_')) {
      reply({ type: request.type === 'LAUNCH' ? 'LAUNCH_ERROR' : 'INVALID_REQUEST', reason: 'SYSTEM_ERROR' });
    } else if (destination === PLATFORM_ID) {
      if (namespace === namespaces.receiver) platform.handle(request, reply);
      if (namespace === namespaces.discovery) describe(reply);
    } else if (destination === app.transportId && namespace === namespaces.media) {
      app.media?.handle(request, (message) => platform.app() === app && reply(message));
    }
  }

  const senders = await createSenders({ quirks, isReachable, onRequest });
  const platform = createPlatform({ player, quirks, broadcast: senders.broadcast });
  let port = await senders.listen({ address, port: options.port ?? 0 });
  const sayGoodbye = mdns?.advertise(() => {
    if (!isReachable() || quirks().undiscoverable) return null;
    const txt = { id, fn: name, md: model, ca: String(capabilities()), st: platform.app().media ? '1' : '0' };
    return { name: `Cast-${id}`, address, port, txt };
  });

  return {
    /** What senders have asked for, oldest first, without heartbeats and greetings. */
    commands,
    port: () => port,
    senderCount: senders.count,
    isMediaAppOpen: () => platform.app().media !== null,
    setQuirks(changes: Partial<CastQuirks>) {
      chosenQuirks = { ...chosenQuirks, ...changes };
    },
    /** A refusing TV still gives its status. An unplugged one is off the network, and its player is left alone. */
    setCondition(next: Condition) {
      condition = next;
      if (!isReachable()) senders.hangUp();
    },
    castFromElsewhere(url: string, title = 'Someone else’s video', contentType = 'video/mp4') {
      const media = { contentId: url, contentType, streamType: 'BUFFERED', metadata: { title } };
      platform.joinMediaApp()?.handle({ type: 'LOAD', requestId: 1, media }, noop);
    },
    openOtherApp: platform.openOtherApp,
    quitApp: platform.quitApp,
    isAsking: platform.isAsking,
    answerPrompt: platform.answerPrompt,
    /** The site stops serving in the middle of a film. */
    loseStream: () => platform.app().media?.loseStream(),
    /** The media app stays listed but answers nothing, as when Android TV has put it in the background. */
    hangApp: () => platform.app().media?.hang(),
    dropConnections: senders.hangUp,
    /** The open connections go dead with no word to their senders. New ones work. */
    cutOffConnections: senders.cutOff,
    /** Off and on again, on another port. */
    async restart() {
      await senders.close();
      platform.quitApp();
      port = await senders.listen({ address, port: 0 });
    },
    async close() {
      sayGoodbye?.();
      platform.close();
      await senders.close();
    },
  };
}
