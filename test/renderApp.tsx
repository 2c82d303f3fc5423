import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { createSampleDraft } from '../dev/sampleItems';
import { createMemoryAdapters } from '../dev/standIns/createMemoryAdapters';
import { createApp } from '../src/shell/createApp';

const openStores = [];

afterEach(async () => {
  act(() => void toast.dismiss());
  await Promise.all(openStores.splice(0).map((store) => store.close()));
});

/** Renders the whole app on memory adapters, with `samples` (dev/sampleItems.ts) saved. */
export async function renderApp({ adapters: overrides = {}, settings = {}, samples = [] } = {}) {
  const adapters = { ...createMemoryAdapters(), ...overrides };
  const { App, navigationRef, servicesPromise } = createApp(adapters);
  const services = await servicesPromise;
  openStores.push(services.store);
  await services.settings.updateSettings({ disclaimerAccepted: true, ...settings });
  const items = await services.items.createItems(samples.map(createSampleDraft));

  render(<App />);
  await screen.findAllByRole('heading');
  const navigateTo = (name, params) => act(async () => navigationRef.navigate(name, params));
  return { adapters, services, items, navigationRef, navigateTo };
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
