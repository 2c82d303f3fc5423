import { registerRootComponent } from 'expo';
import { createWebAdapters } from './src/adapters/web/createAdapters';
import { createApp } from './src/shell/createApp';

registerRootComponent(createApp(createWebAdapters()).App);
