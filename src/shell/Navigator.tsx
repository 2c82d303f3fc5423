import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CombinedMapScreen } from '../screens/combinedMap/CombinedMapScreen';
import { DetailsScreen } from '../screens/details/DetailsScreen';
import { DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreen';
import { EditScreen } from '../screens/edit/EditScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ItemMapScreen } from '../screens/itemMap/ItemMapScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { NewPointScreen } from '../screens/newPoint/NewPointScreen';
import { RecorderScreen } from '../screens/recorder/RecorderScreen';
import type { Routes } from '../screens/routes';
import { useServices } from '../screens/servicesContext';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SplitScreen } from '../screens/split/SplitScreen';
import { showError } from '../screens/widgets/showError';
import { useSettings } from '../screens/widgets/useSettings';
import { dismissDialogs } from '../ui/dialog';
import { useIsDark } from '../ui/theme';
import { ScreenBoundary } from './errorBoundaries';
import { linking } from './linking';

const Stack = createNativeStackNavigator<Routes>();

interface NavigatorProps {
  navigationRef: NavigationContainerRefWithCurrent<Routes>;
  overlay: ReactNode;
}

export function Navigator({ navigationRef, overlay }: NavigatorProps) {
  const { maintenance } = useServices();
  const { disclaimerAccepted } = useSettings();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useIsDark() ? DarkTheme : DefaultTheme}
      linking={linking}
      onReady={() => void maintenance.runStartupTasks().catch(showError)}
      // The browser's back button can close the screen that asked a question.
      onStateChange={dismissDialogs}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator
          // From iOS 26 a swipe anywhere goes back, which competes with panning a map.
          screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        >
          {disclaimerAccepted ? (
            <>
              <Stack.Screen name="Library" component={LibraryScreen} />
              <Stack.Screen name="Recorder" component={RecorderScreen} />
              <Stack.Screen name="NewPoint" component={NewPointScreen} />
              <Stack.Screen name="Details" component={DetailsScreen} />
              <Stack.Screen name="Edit" component={EditScreen} />
              <Stack.Screen name="Split" component={SplitScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen name="ItemMap" component={ItemMapScreen} />
              <Stack.Screen name="CombinedMap" component={CombinedMapScreen} />
              <Stack.Screen name="Guide" component={GuideScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
            </>
          ) : (
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          )}
        </Stack.Navigator>
        {overlay}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
