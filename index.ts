import './src/adapters/native/installCrypto';
import { registerRootComponent } from 'expo';
import { createNativeAdapters } from './src/adapters/native/createAdapters';
import { createApp } from './src/shell/createApp';

registerRootComponent(createApp(createNativeAdapters()).App);
