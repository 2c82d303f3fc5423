import { AppState, Platform } from 'react-native';

const expoModulesCore = require('expo-modules-core');

/** Defines a test under one preset only, without reporting it as skipped under the other. */
export const testOnIos = Platform.OS === 'ios' ? test : () => {};
export const testOnAndroid = Platform.OS === 'android' ? test : () => {};

/**
 * Replaces the Kotlin or Swift half of an Expo library, so that its TypeScript half still runs.
 * Call it before requiring the adapter.
 */
export function installNativeModule(name, members) {
  const nativeModule = Object.assign(new expoModulesCore.NativeModule(), members);
  for (const loaderName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const loadModule = expoModulesCore[loaderName];
    expoModulesCore[loaderName] = (requestedName) =>
      requestedName === name ? nativeModule : loadModule(requestedName);
  }
  return nativeModule;
}

export function createCodedError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

/** Makes `addEventListener` of AppState or Linking functional, and returns its emit function. */
export function installEventSource(source = AppState) {
  const emitter = new expoModulesCore.EventEmitter();
  source.addEventListener = (type, listener) => emitter.addListener(type, listener);
  return (type, event) => emitter.emit(type, event);
}

export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}
