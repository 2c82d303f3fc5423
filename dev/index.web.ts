import { createWebAdapters } from '../src/adapters/web/createAdapters';
import { startDevApp } from './startDevApp';

startDevApp(createWebAdapters());
