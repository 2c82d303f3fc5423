declare module 'maplibre-gl/dist/maplibre-gl.css';

declare namespace NodeJS {
  interface Require {
    /** Makes Expo's bundler emit the module as a worker bundle, and returns its URL. */
    unstable_resolveWorker(path: string): string;
  }
}
