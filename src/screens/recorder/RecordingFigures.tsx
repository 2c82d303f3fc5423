import { StyleSheet } from 'react-native';
import { formatPosition } from '../../core/coordinates/formatPosition';
import type { AreaBreakdown } from '../../core/items/areaBreakdown';
import { formatArea, formatLength } from '../../core/units/format';
import type { RecordingSnapshot } from '../../services/recorder/recorderState';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { AreaMargin } from '../widgets/AreaMargin';
import { ItemReadout } from '../widgets/ItemReadout';
import { ShapeWarnings, type ShapeProblems } from '../widgets/ShapeWarnings';
import { useSettings } from '../widgets/useSettings';
import type { RecorderStatus } from './recorderStatus';

interface RecordingFiguresProps extends RecorderStatus {
  breakdown: AreaBreakdown | null;
  problems: ShapeProblems | null;
  isDrawing: boolean;
}

/** The running total is the most recent figure, but holds only for a simple ring with no holes. */
function getAreaM2({ areaM2, target, addedCount }: RecordingSnapshot, breakdown: AreaBreakdown) {
  const { crossings, holes, netM2 } = breakdown;
  if (target?.mode === 'exclusion') return addedCount > 0 ? (holes.at(-1)?.areaM2 ?? 0) : 0;
  return crossings.length > 0 || holes.length > 0 ? netM2 : areaM2;
}

function getHint({ recording, liveFix, isDrawing }: RecordingFiguresProps, autoTrack: boolean) {
  if (isDrawing) return 'Tap the map, or move it under the crosshair.';
  if (!liveFix.canUseGps) return 'Type coordinates, or draw from the menu.';
  if (recording.target?.mode === 'exclusion') return 'Go round the part to leave out.';
  if (recording.kind === 'path') {
    return autoTrack
      ? 'Set off. Points are added as you go.'
      : 'Add points, or turn on Auto-track.';
  }
  return autoTrack
    ? 'Go round the edge, back to your start.'
    : 'Add each corner, or turn on Auto-track.';
}

export function RecordingFigures(props: RecordingFiguresProps) {
  const { recording, liveFix, breakdown, problems, isDrawing } = props;
  const { units, coordinateFormat, autoTrack } = useSettings();
  const areaM2 = breakdown ? getAreaM2(recording, breakdown) : recording.areaM2;
  const { areaMarginM2, missingPointCount, target, perimeterM, lengthM } = recording;
  // Along the first side the margin exceeds the area and says nothing. While the user draws, the
  // hint stays until a warning takes its line, because a resized map would move under their finger.
  const needsHint =
    missingPointCount > 0 || (areaMarginM2 === null ? isDrawing : areaMarginM2 >= (areaM2 ?? 0));
  const hasCrossing = Boolean(problems?.crossings.length);

  function getSecondFigure(): string | null {
    if (target?.mode === 'exclusion') {
      return `Net area ${formatArea(breakdown?.netM2 ?? 0, units)}`;
    }
    if (perimeterM !== null) return `Perimeter ${formatLength(perimeterM, units)}`;
    const savedLengthM = target?.item.lengthM;
    return savedLengthM ? `Whole path ${formatLength(savedLengthM + lengthM, units)}` : null;
  }

  const captions = [
    getSecondFigure(),
    liveFix.fix && formatPosition(liveFix.fix, coordinateFormat),
  ];
  return (
    <Column gap="none">
      <ItemReadout areaM2={areaM2} lengthM={lengthM} />
      {!needsHint && <AreaMargin areaM2={areaM2} areaMarginM2={areaMarginM2} />}
      {needsHint && !hasCrossing && (
        <Text isCompact variant="captionStrong" style={styles.hint}>
          {getHint(props, autoTrack)}
        </Text>
      )}
      <ShapeWarnings problems={problems} />
      <Row wraps gap="none" style={styles.captions}>
        {captions.filter(Boolean).map((caption, index) => (
          <Text key={index} isCompact variant="caption" tone="muted">
            {caption}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: 2 },
  captions: { justifyContent: 'space-between', columnGap: spacing.md },
});
