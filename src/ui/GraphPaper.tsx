import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius, useColors } from './theme';

const CELL_SIZE = 16;

interface GraphPaperProps {
  width: number;
  height: number;
  /** SVG elements to draw on the grid. */
  children?: ReactNode;
}

function getLineOffsets(length: number): number[] {
  const lineCount = Math.floor(length / CELL_SIZE) - 1;
  const firstOffset = (length - (lineCount - 1) * CELL_SIZE) / 2;
  return Array.from({ length: lineCount }, (_, index) => firstOffset + index * CELL_SIZE);
}

export function GraphPaper({ width, height, children }: GraphPaperProps) {
  const colors = useColors();
  const gridPath = [
    ...getLineOffsets(width).map((x) => `M${x} 0V${height}`),
    ...getLineOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} rx={radius.regular} fill={colors.surface} />
        <Path d={gridPath} stroke={colors.divider} strokeOpacity={0.7} />
        {children}
      </Svg>
    </View>
  );
}
