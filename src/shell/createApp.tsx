import { createNavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Adapters } from '../ports/adapters';
import type { Routes } from '../screens/routes';
import { ServicesContext } from '../screens/servicesContext';
import { DialogHost } from '../ui/DialogHost';
import { useAreFontsSettled } from '../ui/fonts';
import { Spinner } from '../ui/Spinner';
import { useColors } from '../ui/theme';
import { ToastHost } from '../ui/toast';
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
          onAction={startup.retry}
        />
      );
    }
    return (
      <ServicesContext value={state.services}>
        <Navigator navigationRef={navigationRef} overlay={overlay} />
      </ServicesContext>
    );
  }

  function App({ overlay }: AppProps) {
    const colors = useColors();
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <Content overlay={overlay} />
          <DialogHost />
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, navigationRef, servicesPromise: startup.servicesPromise };
}
