import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { createStylesHook, radius, useColors } from '../../../ui/theme';

const GRID_PATH = Array.from({ length: 48 }, (_, index) => {
  const offset = index * 20;
  return `M${offset - 300} 0V160M-300 ${offset}H660`;
}).join('');

const SHAPES = [
  { color: '#1F9D55', isClosed: true, corners: '48,44 128,24 156,78 116,120 58,104' },
  { color: '#E8710A', isClosed: true, corners: '190,34 276,26 298,82 204,92' },
  { color: '#2F7DE1', isClosed: false, corners: '70,142 146,138 184,114 248,134 314,112' },
];

/** Two parcels and a trail on graph paper. Decorative, and loads no map. */
export function PremiumIllustration() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="-300 0 960 160" preserveAspectRatio="xMidYMid slice">
        <Path d={GRID_PATH} stroke={colors.divider} />
        {SHAPES.map(({ color, isClosed, corners }) => {
          const outline = `M${corners}${isClosed ? 'Z' : ''}`;
          return (
            <G key={color} fill={color} fillOpacity={0} strokeLinejoin="round">
              <Path d={outline} fillOpacity={isClosed ? 0.2 : 0} stroke={color} strokeWidth={4} />
              {corners.split(' ').map((corner) => {
                const [cx, cy] = corner.split(',');
                return (
                  <Circle
                    key={corner}
                    cx={cx}
                    cy={cy}
                    r={4.5}
                    fill="white"
                    fillOpacity={1}
                    stroke={color}
                    strokeWidth={2.5}
                  />
                );
              })}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    height: 160,
    overflow: 'hidden',
    borderRadius: radius.regular,
    backgroundColor: colors.surface,
  },
}));
