declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_EXPORT_URL?: string;
    EXPO_PUBLIC_GEOCODER_URL?: string;
    EXPO_PUBLIC_STREET_STYLE_URL?: string;
    EXPO_PUBLIC_STREET_DARK_STYLE_URL?: string;
    EXPO_PUBLIC_STREET_CREDIT?: string;
    EXPO_PUBLIC_SATELLITE_TILE_URL?: string;
    EXPO_PUBLIC_SATELLITE_MAX_ZOOM?: string;
    EXPO_PUBLIC_SATELLITE_CREDIT?: string;
  }
}
