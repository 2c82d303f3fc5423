declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_EXPORT_URL?: string;
  }
}
