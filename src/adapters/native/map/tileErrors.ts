import { LogManager } from '@maplibre/maplibre-react-native';
import type { Unsubscribe } from '../../../ports/unsubscribe';

const listeners = new Set<() => void>();

/** Returning true keeps the message out of the console: having no signal is not a fault. */
function handleLog({ tag, message }: { tag: string; message: string }): boolean {
  if (/Failed to load (tile|source)/.test(message)) listeners.forEach((listener) => listener());
  return message.includes('Failed to load') || tag === 'Mbgl-HttpRequest';
}

/** MapLibre React Native has no event for a failed tile; the native library only logs it. */
export function watchTileErrors(listener: () => void): Unsubscribe {
  LogManager.onLog(handleLog);
  listeners.add(listener);
  return () => listeners.delete(listener);
}
