import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Routes = {
  Disclaimer: undefined;
  Library: undefined;
  /** With a `kind`, starts a recording unless one is active. */
  Recorder: { kind?: 'path' | 'area' } | undefined;
  NewPoint: undefined;
  Details: { itemId: string };
  Edit: { itemId: string; tool?: 'exclusion' };
  Split: { itemId: string };
  ItemMap: { itemId: string };
  CombinedMap: { itemIds: string[] };
  Guide: { itemId: string; vertexIndex: number };
  Import: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
