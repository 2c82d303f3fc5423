import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { createStylesHook, radius, typography, useColors } from '../../../ui/theme';

/** Reaches far past the view box, so that the grid fills a frame of any proportions. */
const GRID_PATH = Array.from({ length: 100 }, (_, index) => {
  const offset = index * 20 - 840;
  return `M${offset} -840v2000M-840 ${offset}h2000`;
}).join('');

const SHAPES = [
  {
    name: 'Hay meadow',
    color: '#1F9D55',
    isClosed: true,
    corners: '26,58 138,22 178,100 126,172 40,150',
    labelOffset: '100,98',
  },
  {
    name: 'Vineyard',
    color: '#E8710A',
    isClosed: true,
    corners: '208,112 296,98 300,208 166,204',
    labelOffset: '246,160',
  },
  {
    name: 'Deer track',
    color: '#2F7DE1',
    isClosed: false,
    corners: '24,214 84,250 156,240 224,284 296,266',
    labelOffset: '116,280',
  },
];

function NamedShape({ name, color, isClosed, corners, labelOffset }: (typeof SHAPES)[number]) {
  const colors = useColors();
  const { fontFamily, fontSize } = typography.captionStrong;
  return (
    <G stroke={color} strokeWidth={2.5}>
      <Path
        d={`M${corners}${isClosed ? 'Z' : ''}`}
        fill={isClosed ? color : 'none'}
        fillOpacity={0.2}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      {corners.split(' ').map((corner) => {
        const [cx, cy] = corner.split(',');
        return <Circle key={corner} cx={cx} cy={cy} r={5} fill="white" />;
      })}
      <G transform={`translate(${labelOffset})`} stroke="none">
        <Rect x={-46} y={-13} width={92} height={26} rx={13} fill={colors.background} />
        <Text y={5} textAnchor="middle" fill={colors.text} {...{ fontFamily, fontSize }}>
          {name}
        </Text>
      </G>
    </G>
  );
}

/** Two parcels and a trail on graph paper, filling the free height. Decorative; loads no map. */
export function PremiumIllustration() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 320 312" style={StyleSheet.absoluteFill}>
        <Path d={GRID_PATH} stroke={colors.divider} />
        {SHAPES.map((shape) => (
          <NamedShape key={shape.name} {...shape} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    overflow: 'hidden',
    borderRadius: radius.regular,
    backgroundColor: colors.surface,
  },
}));
