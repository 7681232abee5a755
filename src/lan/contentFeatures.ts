const STREAMING_FLAGS = '01700000'.padEnd(32, '0');
const INTERACTIVE_FLAGS = '00F00000'.padEnd(32, '0');

/** What DLNA may do with an item. Some TVs turn seeking off unless `OP` offers byte ranges. */
export function contentFeaturesOf({ mime, isLive }: { mime: string; isLive?: boolean }): string {
  const flags = mime.startsWith('image/') ? INTERACTIVE_FLAGS : STREAMING_FLAGS;
  return `DLNA.ORG_OP=${isLive ? '00' : '01'};DLNA.ORG_CI=0;DLNA.ORG_FLAGS=${flags}`;
}
