export type Destination = { kind: 'return' } | { kind: 'page' } | { kind: 'app'; url: string };

// A bank's 3-D Secure frames use the last three.
const PAGE = /^(https?|about|data|blob):/i;
// Only a browser understands this wrapping of an Android app's link.
const INTENT = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);.*$/;

/** Where an address that the gateway's page asks for belongs. */
export function destinationOf(url: string, returnUrl: string): Destination {
  if (url.startsWith(returnUrl)) return { kind: 'return' };
  return PAGE.test(url) ? { kind: 'page' } : { kind: 'app', url: url.replace(INTENT, '$2:$1') };
}
