import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

// The polyfills that phones really get: no AbortSignal.throwIfAborted, and only UTF-8.
Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  TextDecoder,
  TextEncoder: class {
    encode = (text) => Uint8Array.from(globalThis.host.encodeUtf8(text));
  },
  global: globalThis,
  self: globalThis,
  window: globalThis,
  navigator: { product: 'ReactNative' },
  process: { env: {} },
});

// What V8 has and Hermes cannot be relied on to have.
for (const name of ['FinalizationRegistry', 'Intl', 'SharedArrayBuffer', 'WebAssembly']) {
  delete globalThis[name];
}
delete Array.prototype.toSorted;
