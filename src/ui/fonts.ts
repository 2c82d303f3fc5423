import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { useFonts } from 'expo-font';

/** Also true after a load error, when text uses the system font. */
export function useAreFontsSettled(): boolean {
  const [areLoaded, error] = useFonts({
    Barlow_500Medium,
    Barlow_600SemiBold,
    BarlowSemiCondensed_700Bold,
  });
  return areLoaded || error !== null;
}
