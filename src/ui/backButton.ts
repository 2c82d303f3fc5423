import { BackHandler, Platform } from 'react-native';

/** Runs `onBack` instead of Android's back action, until the returned function is called. */
export function subscribeToBackButton(onBack: () => void): () => void {
  if (Platform.OS !== 'android') return () => {};
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
