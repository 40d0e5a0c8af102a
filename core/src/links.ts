export const APP_SCHEME = 'jabita';
export const AUTH_CLIENT_ID = 'jabita';

/** The app's screens that the server links to, relative to the app's address. */
export const appPaths = {
  auth: 'auth',
  order: (orderId: string): string => `orders/${orderId}`,
  /** Where the gateway's page sends the sender back to. */
  confirmation: (orderId: string): string => `orders/${orderId}/confirmation`,
  invitation: (referralCode: string): string => `welcome?ref=${referralCode}`,
} as const;

/** The small rendition of a catalog picture, for lists. */
export function thumbnailUrl(imageUrl: string): string {
  return `${imageUrl}?size=small`;
}
