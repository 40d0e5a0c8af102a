import { APP_SCHEME, appPaths } from '@jabita/core/links';

export const RELEASE_API_URL: string = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ?? '';
/** What stands before each screen's path in its address. */
export const BASE_PATH: string = '';
export const SIGN_IN_REDIRECT = `${APP_SCHEME}://${appPaths.auth}`;
