import { useState } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import type { ImportCandidate } from '../../core/formats/importPreview';
import { getBounds, getBoundsCenter } from '../../core/geo/bounds';
import { fitDrawing } from '../../core/geo/drawing';
import type { ItemKind } from '../../core/items/model';
import { GraphPaper } from '../../ui/GraphPaper';
import { useColors } from '../../ui/theme';

const HEIGHT = 180;
const PADDING = 20;
const DOT_SIZE = 7;
/** A larger selection is sampled evenly, so that redrawing it after each toggle stays fast. */
const MAX_DRAWN_COUNT = 400;

function getPathData(candidates: readonly ImportCandidate[], width: number) {
  const step = Math.ceil(candidates.length / MAX_DRAWN_COUNT);
  const drawnCandidates = candidates.filter((_, index) => index % step === 0);
  const bounds = getBounds(drawnCandidates.flatMap(({ summary }) => summary.preview.flat()));
  if (!bounds) return { areas: '', paths: '', points: '' };

  const { toPoint, toPathData } = fitDrawing(bounds, { width, height: HEIGHT, padding: PADDING });
  const getParts = (kind: ItemKind) =>
    drawnCandidates.flatMap(({ draft, summary }) => (draft.kind === kind ? summary.preview : []));
  // Points, and shapes that are too small to see at this scale.
  const dots = drawnCandidates.flatMap(({ summary }) => {
    if (!summary.bounds) return [];
    const { west, south, east, north } = summary.bounds;
    const corner = toPoint({ lat: south, lon: west });
    const oppositeCorner = toPoint({ lat: north, lon: east });
    const diagonal = Math.hypot(oppositeCorner.x - corner.x, oppositeCorner.y - corner.y);
    return diagonal < DOT_SIZE ? toPoint(getBoundsCenter(summary.bounds)) : [];
  });
  return {
    areas: toPathData(getParts('area'), true),
    paths: toPathData(getParts('path'), false),
    points: dots.map(({ x, y }) => `M${x} ${y}h0.01`).join(''),
  };
}

function Drawing({ candidates, width }: { candidates: readonly ImportCandidate[]; width: number }) {
  const { primary } = useColors();
  const { areas, paths, points } = getPathData(candidates, width);
  const stroke = { stroke: primary, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <GraphPaper width={width} height={HEIGHT}>
      <Path
        d={areas}
        {...stroke}
        strokeWidth={2}
        fill={primary}
        fillOpacity={0.2}
        fillRule="evenodd"
      />
      <Path d={paths} {...stroke} strokeWidth={2} fill="none" />
      <Path d={points} {...stroke} strokeWidth={DOT_SIZE} fill="none" />
    </GraphPaper>
  );
}

/** Draws `candidates` together, to scale. */
export function CandidatesPlan({ candidates }: { candidates: readonly ImportCandidate[] }) {
  const [width, setWidth] = useState(0);
  return (
    <View style={{ height: HEIGHT }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && <Drawing candidates={candidates} width={width} />}
    </View>
  );
}
