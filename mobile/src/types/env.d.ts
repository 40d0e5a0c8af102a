declare namespace NodeJS {
  /** The bundler writes these into the code. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_BASE_URL?: string;
  }
}
