import { Circle, Path } from 'react-native-svg';
import { GraphPaper } from '../../ui/GraphPaper';
import { useColors } from '../../ui/theme';
import { useIsShortWindow } from '../../ui/useIsShortWindow';

const CONTOUR_LINES =
  'M0 44C34 58 52 20 84 0M0 72C50 86 74 34 124 0M0 100C70 112 104 44 168 0' +
  'M272 84C232 92 226 140 168 176M272 116C246 122 240 150 208 176';
const CORNERS = [
  [52, 132],
  [70, 48],
  [166, 30],
  [226, 74],
  [204, 138],
];
const WALKER = { x: 132, y: 146 };

/** A field whose boundary has almost been walked. A short window keeps the room for text. */
export function FieldIllustration() {
  const colors = useColors();
  if (useIsShortWindow()) return null;

  const walkedPath = `M${CORNERS.join('L')}L${WALKER.x},${WALKER.y}`;
  const line = { stroke: colors.primary, strokeWidth: 4, strokeLinecap: 'round' } as const;
  return (
    <GraphPaper width={272} height={176}>
      <Path d={CONTOUR_LINES} fill="none" stroke={colors.outline} strokeOpacity={0.4} />
      <Path d={walkedPath} fill={colors.primary} fillOpacity={0.2} {...line} />
      <Path d={`M${WALKER.x},${WALKER.y}L52,132`} strokeDasharray="1 9" {...line} />
      {CORNERS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={6} fill={colors.background} {...line} strokeWidth={3} />
      ))}
      <Circle cx={WALKER.x} cy={WALKER.y} r={21} fill={colors.position} opacity={0.2} />
      <Circle
        cx={WALKER.x}
        cy={WALKER.y}
        r={9}
        fill={colors.position}
        stroke="white"
        strokeWidth={3}
      />
    </GraphPaper>
  );
}
