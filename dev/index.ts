import '../src/adapters/native/installCrypto';
import { createNativeAdapters } from '../src/adapters/native/createAdapters';
import { startDevApp } from './startDevApp';

startDevApp(createNativeAdapters());
