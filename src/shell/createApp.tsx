import { createNavigationContainerRef } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Adapters } from '../ports/adapters';
import type { Routes } from '../screens/routes';
import { ServicesContext } from '../screens/servicesContext';
import { useAreFontsSettled } from '../ui/fonts';
import { Root } from '../ui/Root';
import { Spinner } from '../ui/Spinner';
import { AppBoundary } from './errorBoundaries';
import { FailureScreen } from './FailureScreen';
import { Navigator } from './Navigator';
import { startServices } from './startServices';

interface AppProps {
  /** Drawn above every screen, with access to services and navigation. */
  overlay?: ReactNode;
}

/** Services start here, outside React, because a background launch mounts no component. */
export function createApp(adapters: Adapters) {
  const startup = startServices(adapters);
  const navigationRef = createNavigationContainerRef<Routes>();

  function Content({ overlay }: AppProps) {
    const state = useStore(startup.state);
    const areFontsSettled = useAreFontsSettled();
    if (state.status === 'starting' || !areFontsSettled) return <Spinner />;
    if (state.status === 'failed') {
      return (
        <FailureScreen
          title="Your records could not be opened"
          message="Nothing has been deleted. Free some storage space or restart the device, then try again."
          error={state.error}
          actionLabel="Try again"
          onAction={startup.attemptStart}
        />
      );
    }
    return (
      <ServicesContext value={state.services}>
        <AppBoundary>
          <Navigator navigationRef={navigationRef} overlay={overlay} />
        </AppBoundary>
      </ServicesContext>
    );
  }

  function App({ overlay }: AppProps) {
    return (
      <Root>
        <Content overlay={overlay} />
      </Root>
    );
  }

  return { App, navigationRef, servicesPromise: startup.servicesPromise };
}
