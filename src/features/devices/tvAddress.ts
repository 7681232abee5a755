export interface TvAddress {
  address: string;
  port: number | null;
}

const ADDRESS = /^(?:[a-z]+:\/\/)?(\d{1,3}(?:\.\d{1,3}){3})\.?(?::(\d{1,5}))?(?:\/.*)?$/i;

/**
 * Reads an IPv4 address as people copy it from a TV's menu. TVs pad it with zeros ("192.168.001.020"), which a URL
 * parser would take for octal, and some keypads offer only a comma.
 */
export function parseTvAddress(text: string): TvAddress | null {
  const [, host, portText] = ADDRESS.exec(text.normalize('NFKC').replace(/\s/g, '').replace(/[,。]/g, '.')) ?? [];
  if (!host) return null;
  const octets = host.split('.').map(Number);
  const [first = 0] = octets;
  const port = portText ? Number(portText) : null;
  const isOneHost = first > 0 && first < 224 && octets.every((octet) => octet <= 255);
  return isOneHost && port !== 0 && (port ?? 0) <= 65535 ? { address: octets.join('.'), port } : null;
}
