import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../ports/adapters';
import { createServices, type Services } from '../services/createServices';

type StartupState =
  | { status: 'starting' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; error: unknown };

export function startServices(adapters: Adapters) {
  const state = createStore<StartupState>(() => ({ status: 'starting' }));

  /** Resolves with the first successful attempt, and never rejects. */
  const servicesPromise = new Promise<Services>((resolve) => {
    state.subscribe((current) => {
      if (current.status === 'ready') resolve(current.services);
    });
  });

  function attemptStart(): void {
    state.setState({ status: 'starting' }, true);
    createServices(adapters).then(
      (services) => state.setState({ status: 'ready', services }, true),
      (error: unknown) => state.setState({ status: 'failed', error }, true),
    );
  }

  attemptStart();
  return { state, servicesPromise, attemptStart };
}
