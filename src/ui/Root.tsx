import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './DialogHost';
import { IsDarkContext, useColors } from './theme';
import { ToastHost } from './toast';

/** Provides what the primitives need: theme, gestures, safe areas, dialogs and toasts. */
export function Root({ children }: PropsWithChildren) {
  return (
    <IsDarkContext value={useColorScheme() === 'dark'}>
      <Background>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          {children}
          <DialogHost />
          <ToastHost />
        </SafeAreaProvider>
      </Background>
    </IsDarkContext>
  );
}

function Background({ children }: PropsWithChildren) {
  const style = { flex: 1, backgroundColor: useColors().background };
  return <GestureHandlerRootView style={style}>{children}</GestureHandlerRootView>;
}
