import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getTurnDeg } from '../../core/guidance/course';

const TURN_TIMING = { duration: 250, easing: Easing.out(Easing.quad) };

/** Fills its parent, and turns to `angleDeg` the shorter way round. */
export function RotatingLayer({ angleDeg, children }: { angleDeg: number; children: ReactNode }) {
  const rotationDeg = useSharedValue(angleDeg);
  useEffect(() => {
    const currentDeg = rotationDeg.get();
    rotationDeg.set(withTiming(currentDeg + getTurnDeg(currentDeg, angleDeg), TURN_TIMING));
  }, [rotationDeg, angleDeg]);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get()}deg` }] }));

  return <Animated.View style={[StyleSheet.absoluteFill, rotation]}>{children}</Animated.View>;
}
