import expoMetroConfig from 'expo/metro-config.js';
import { env } from 'node:process';

// dev/ inherits this configuration, so both entries share one transform cache.
const config = expoMetroConfig.getDefaultConfig(import.meta.dirname);

// Builds inline these values, but Metro's cache ignores them and would keep an earlier address.
// The dev entry's own variable is the same in every build.
const publicVariables = Object.entries(env).filter(([name]) => /^EXPO_PUBLIC_(?!DEV_)/.test(name));
config.cacheVersion = JSON.stringify(publicVariables.sort());

export default config;
