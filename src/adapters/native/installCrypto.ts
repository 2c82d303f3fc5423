import { getRandomValues, randomUUID } from 'expo-crypto';

// Hermes has no Web Crypto. The phone entries import this module before any other.
globalThis.crypto ??= { getRandomValues, randomUUID } as Crypto;
