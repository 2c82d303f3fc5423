import { useWindowDimensions } from 'react-native';

/** Just below the smallest phone in portrait. */
const DEFAULT_MIN_HEIGHT = 560;

/** Whether the window is lower than `minHeight`, which grows with the system's text size. */
export function useIsShortWindow(minHeight = DEFAULT_MIN_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < minHeight * fontScale;
}
