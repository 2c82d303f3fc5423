import { Circle, Path } from 'react-native-svg';
import { fitDrawing } from '../../core/geo/drawing';
import type { Position } from '../../core/geo/position';
import type { Item } from '../../core/items/model';
import { GraphPaper } from '../../ui/GraphPaper';
import { useColors } from '../../ui/theme';

const MAX_THUMBNAIL_HEIGHT = 96;
const THUMBNAIL_METRICS = { padding: 10, strokeWidth: 2.5, dotRadius: 0, pointRadius: 6 };
const PLAN_METRICS = { padding: 24, strokeWidth: 4, dotRadius: 5, pointRadius: 10 };

interface ShapeOutlineProps {
  item: Pick<Item, 'kind' | 'color' | 'bounds' | 'preview' | 'vertexCount'>;
  width: number;
  height: number;
  crossings?: readonly Position[];
}

/** Draws an Item's stored preview, so it needs neither its vertices nor a map. */
export function ShapeOutline({ item, width, height, crossings = [] }: ShapeOutlineProps) {
  const colors = useColors();
  const { kind, color, bounds, preview, vertexCount } = item;
  if (!bounds) return <GraphPaper width={width} height={height} />;

  const { padding, strokeWidth, dotRadius, pointRadius } =
    height <= MAX_THUMBNAIL_HEIGHT ? THUMBNAIL_METRICS : PLAN_METRICS;
  if (kind === 'point') {
    return (
      <GraphPaper width={width} height={height}>
        <Circle cx={width / 2} cy={height / 2} r={2.6 * pointRadius} fill={color} opacity={0.2} />
        <Circle cx={width / 2} cy={height / 2} r={pointRadius} fill={color} />
      </GraphPaper>
    );
  }

  const { toPoint, toPathData } = fitDrawing(bounds, { width, height, padding });
  const positions = preview.flat();
  // A simplified preview's corners are not all of the Item's points, so they get no dots.
  const dots = dotRadius > 0 && positions.length === vertexCount ? positions : [];
  return (
    <GraphPaper width={width} height={height}>
      <Path
        d={toPathData(preview, kind === 'area')}
        fill={kind === 'area' ? color : 'none'}
        fillOpacity={0.2}
        fillRule={preview.length > 1 ? 'evenodd' : 'nonzero'}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {dots.map(toPoint).map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={dotRadius}
          fill="white"
          stroke={color}
          strokeWidth={3}
        />
      ))}
      {crossings.map(toPoint).map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={11}
          fill="none"
          stroke={colors.warning}
          strokeWidth={3}
        />
      ))}
    </GraphPaper>
  );
}
