import { appPaths } from '@jabita/core/links';

export const RELEASE_API_URL: string = location.origin;
export const BASE_PATH: string = process.env.EXPO_BASE_URL ?? '';
export const SIGN_IN_REDIRECT = `${location.origin}${BASE_PATH}/${appPaths.auth}`;
