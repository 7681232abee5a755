interface LoadError {
  /** iOS only. */
  domain?: string;
  code: number;
  description: string;
}

/** Not connected, roaming off, mobile data off. */
const IOS_OFFLINE = [-1009, -1018, -1020];
const IOS_TLS = { first: -1206, last: -1200 };

/** iOS translates its descriptions, so its codes decide. Android's codes overlap, so its descriptions do. */
export function failureKind({ domain, code, description }: LoadError) {
  if (domain === 'NSURLErrorDomain') {
    if (IOS_OFFLINE.includes(code)) return 'offline';
    return code >= IOS_TLS.first && code <= IOS_TLS.last ? 'insecure' : 'unreachable';
  }
  if (description === 'net::ERR_INTERNET_DISCONNECTED') return 'offline';
  return /^(SSL error|net::ERR_(SSL|CERT)_)/.test(description) ? 'insecure' : 'unreachable';
}
