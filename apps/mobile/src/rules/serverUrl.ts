const SERVER_URL_PATTERN = /^(https?:\/\/)?([\w.-]+(?::\d+)?)(?:[/?#].*)?$/;

export type ServerUrlResult = { url: string } | { error: 'invalid' | 'httpsRequired' };

/** Returns the origin of a typed or pasted address. The scheme defaults to https. */
export function parseServerUrl(input: string, allowsHttp: boolean): ServerUrlResult {
  const [, scheme = 'https://', host] = SERVER_URL_PATTERN.exec(input.trim().toLowerCase()) ?? [];
  if (!host) {
    return { error: 'invalid' };
  }
  return scheme === 'http://' && !allowsHttp ? { error: 'httpsRequired' } : { url: scheme + host };
}

export function formatServerUrl(url: string): string {
  return url.replace('https://', '');
}
