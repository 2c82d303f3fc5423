import { useState } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import type { ImportCandidate } from '../../core/formats/importPreview';
import { getBounds } from '../../core/geo/bounds';
import { fitDrawing } from '../../core/geo/drawing';
import type { ItemKind } from '../../core/items/model';
import { GraphPaper } from '../../ui/GraphPaper';
import { useColors } from '../../ui/theme';

const HEIGHT = 180;
const PADDING = 20;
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
  const dots = getParts('point').flat().map(toPoint);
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
      <Path d={points} {...stroke} strokeWidth={7} fill="none" />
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
