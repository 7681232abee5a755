import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';
import { limits, type DetectorMessage } from '../../injected/detector/messages';
import { videoFormats } from '../../shared/videoFormats';
import { webUrl } from './links/urls';

const id = z.string().max(40);
const url = z
  .string()
  .max(limits.url)
  .regex(/^https?:\/\/[\w[][!-~]*$/)
  .refine((link) => webUrl(link) !== undefined);
const time = z.number().nonnegative();
/** A detail that is wrong is left out, and the rest still counts. */
const optional = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const line = optional(z.string().max(limits.title));
const flag = optional(z.boolean());

/** Cut to length before anything in it is looked at. Items that are wrong are left out. */
const list = <Item>(item: z.ZodType<Item>, limit: number) =>
  z.custom<unknown[]>(Array.isArray).transform((items) =>
    items.slice(0, limit).flatMap((one) => {
      const parsed = item.safeParse(one);
      return parsed.success ? [parsed.data] : [];
    }),
  );

const pairs = list(z.tuple([z.string().max(limits.title), z.string().max(limits.attribute)]), 30);
const surroundings = {
  labels: list(z.string().max(limits.title), 8),
  heading: line,
  caption: line,
  markers: z.string().max(limits.title * 10),
};

const player = z.object({
  ...surroundings,
  sources: list(z.object({ url, type: line, label: line, failed: flag }), limits.sources),
  current: optional(url),
  attributes: pairs,
  poster: optional(url),
  since: time,
  width: z.number().nonnegative(),
  height: optional(z.int().positive()),
  durationSec: optional(z.number().positive()),
  endless: flag,
  scripted: flag,
  loaded: flag,
  encrypted: flag,
  controls: flag,
  started: flag,
  muted: flag,
  loop: flag,
  former: flag,
});

const tag = z.object({ ...surroundings, name: z.string(), attributes: pairs, text: line, poster: optional(url) });
const format = optional(z.enum([...videoFormats, 'part', 'dead']));

const messageSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('report'),
    frame: id,
    isTop: z.boolean(),
    address: optional(url),
    base: optional(url),
    startedAt: time,
    width: z.number().nonnegative(),
    closedFrames: list(id, limits.frames),
    title: line,
    heading: line,
    logo: line,
    meta: pairs,
    hasPlayButton: flag,
    players: list(player, limits.players),
    tags: list(tag, limits.tags),
    embeds: list(z.object({ ...surroundings, url }), limits.frames),
    requests: list(z.object({ url, at: time, format, finalUrl: optional(url) }), limits.requests),
    texts: list(z.object({ id, at: time, via: z.enum(['metadata', 'data', 'message']), stale: flag }), limits.texts),
  }),
  z.object({ kind: z.literal('manifest'), url, finalUrl: url, text: z.string().max(limits.manifest) }),
  z.object({ kind: z.literal('text'), id, base: optional(url), excerpts: list(z.string().max(limits.text), 3) }),
  z.object({ kind: z.literal('tap'), url: z.string().max(limits.url) }),
]);

export function parseMessage(raw: string): DetectorMessage | undefined {
  return messageSchema.safeParse(attempt((): unknown => JSON.parse(raw))[1]).data;
}
