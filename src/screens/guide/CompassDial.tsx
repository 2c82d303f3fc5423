import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { typography, useColors } from '../../ui/theme';
import { RotatingLayer } from './RotatingLayer';

const CANVAS = { width: '100%', height: '100%', viewBox: '-100 -100 200 200' };
const CARDINAL_POINTS = ['N', 'E', 'S', 'W'];
const TICK_ANGLES_DEG = Array.from({ length: 36 }, (_, index) => index * 10).filter(
  (angleDeg) => angleDeg % 90 !== 0,
);
const ARROW_PATH = 'M0 -64 L41 2 L14 -5 L14 58 L-14 58 L-14 -5 L-41 2 Z';
const CHECK_PATH = 'M-30 2 L-9 23 L32 -22';

interface CompassDialProps {
  size: number;
  /** What the arrow means, for screen readers. */
  label: string;
  headingDeg: number;
  /** Null hides the arrow. */
  bearingDeg: number | null;
  /** False draws a hollow arrow, which is not to be followed as it points. */
  isAimed: boolean;
  hasArrived: boolean;
}

export function CompassDial({
  size,
  label,
  headingDeg,
  bearingDeg,
  isAimed,
  hasArrived,
}: CompassDialProps) {
  const colors = useColors();
  return (
    // A rotated square reaches past its box, which would make the panel scroll.
    <View
      accessible
      role="img"
      aria-label={`Arrow: ${label}`}
      style={{ width: size, height: size, overflow: 'hidden' }}
    >
      <RotatingLayer angleDeg={-headingDeg}>
        <CompassCard />
      </RotatingLayer>
      {hasArrived && (
        <RotatingLayer angleDeg={0}>
          <Svg {...CANVAS}>
            <Circle r={74} fill={colors.primary} />
            <Path
              d={CHECK_PATH}
              fill="none"
              stroke={colors.onPrimary}
              strokeWidth={13}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </RotatingLayer>
      )}
      {!hasArrived && bearingDeg !== null && (
        <RotatingLayer angleDeg={bearingDeg - headingDeg}>
          <Svg {...CANVAS}>
            <Path
              d={ARROW_PATH}
              fill={isAimed ? colors.primary : 'none'}
              stroke={isAimed ? colors.primary : colors.muted}
              strokeWidth={isAimed ? 8 : 4}
              strokeLinejoin="round"
            />
          </Svg>
        </RotatingLayer>
      )}
    </View>
  );
}

const CompassCard = memo(function CompassCard() {
  const colors = useColors();
  return (
    <Svg {...CANVAS}>
      <Circle r={98.5} fill={colors.surface} stroke={colors.text} strokeWidth={2} />
      <Circle r={74} fill={colors.background} stroke={colors.divider} />
      {TICK_ANGLES_DEG.map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={-93}
          y2={angleDeg % 30 === 0 ? -81 : -87}
          stroke={colors.muted}
          strokeWidth={angleDeg % 30 === 0 ? 2 : 1}
          transform={`rotate(${angleDeg})`}
        />
      ))}
      {CARDINAL_POINTS.map((letter, index) => (
        <SvgText
          key={letter}
          y={-79.5}
          textAnchor="middle"
          fontFamily={typography.title.fontFamily}
          fontSize={19}
          fill={letter === 'N' ? colors.danger : colors.text}
          transform={`rotate(${index * 90})`}
        >
          {letter}
        </SvgText>
      ))}
    </Svg>
  );
});
