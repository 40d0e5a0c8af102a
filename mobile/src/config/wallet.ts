import { Platform } from 'react-native';

const isApple =
  Platform.OS === 'web' ? /iPhone|iPad|Macintosh/.test(navigator.userAgent) : Platform.OS === 'ios';

export const WALLET_NAME = isApple ? 'Apple Pay' : 'Google Pay';
