import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const ARMS = 'M24 3v15M24 30v15M3 24h15M30 24h15M24 24h0.01';

/** Black on white, so that it reads on any imagery. */
export function Crosshair() {
  return (
    <View aria-hidden style={styles.center}>
      <Svg width={48} height={48}>
        <Path d={ARMS} stroke="white" strokeWidth={6} strokeLinecap="round" />
        <Path d={ARMS} stroke="black" strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
