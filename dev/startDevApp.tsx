import { registerRootComponent } from 'expo';
import type { Adapters } from '../src/ports/adapters';
import { createApp } from '../src/shell/createApp';
import { createDevAdapters } from './createDevAdapters';
import { DevPanel } from './panel/DevPanel';
import { createSampleDraft } from './sampleItems';
import { createSimulator, type Simulator } from './simulator/createSimulator';

type App = ReturnType<typeof createApp>;

declare global {
  /** For the browser console, end-to-end tests and benchmarks. Set once services have started. */
  var devControls: {
    services: Awaited<App['servicesPromise']>;
    navigation: App['navigationRef'];
    adapters: Adapters;
    simulator: Simulator;
    createSampleDraft: typeof createSampleDraft;
  };
}

export function startDevApp(realAdapters: Adapters): void {
  const simulator = createSimulator(realAdapters);
  const adapters = createDevAdapters(realAdapters, simulator);
  const { App, navigationRef, servicesPromise } = createApp(adapters);

  void servicesPromise.then((services) => {
    const navigation = navigationRef;
    globalThis.devControls = { services, navigation, adapters, simulator, createSampleDraft };
  });

  registerRootComponent(function DevApp() {
    return <App overlay={<DevPanel simulator={simulator} />} />;
  });
}
