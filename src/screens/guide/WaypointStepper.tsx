import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import {
  findWaypointIndexesInSteps,
  getAdjacentWaypointIndex,
} from '../../core/guidance/waypoints';
import type { ItemKind, Vertex } from '../../core/items/model';
import { formatNumber } from '../../core/units/formatNumber';
import { Button } from '../../ui/Button';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useDeferredResult } from '../widgets/useDeferredResult';

interface WaypointStepperProps {
  kind: ItemKind;
  vertices: readonly Vertex[];
  initialIndex: number;
  vertexIndex: number;
  onChange: (vertexIndex: number) => void;
}

export function WaypointStepper({
  kind,
  vertices,
  initialIndex,
  vertexIndex,
  onChange,
}: WaypointStepperProps) {
  const findIndexes = useCallback(
    () => findWaypointIndexesInSteps(kind, vertices, initialIndex),
    [kind, vertices, initialIndex],
  );
  const waypointIndexes = useDeferredResult(findIndexes, vertices.length).result ?? [];

  function getButtonProps(step: -1 | 1) {
    const adjacentIndex = getAdjacentWaypointIndex(kind, waypointIndexes, vertexIndex, step);
    return {
      variant: 'tonal',
      layout: 'stacked',
      style: styles.button,
      disabled: adjacentIndex === null,
      onPress: () => onChange(adjacentIndex ?? vertexIndex),
    } as const;
  }

  return (
    <Row>
      <Button label="Previous" icon={ChevronLeft} {...getButtonProps(-1)} />
      <Text
        variant="bodyStrong"
        aria-live="polite"
        isCompact
        style={[layout.fill, layout.centeredText]}
      >
        {`Point ${formatNumber(vertexIndex + 1, 0)} of ${formatNumber(vertices.length, 0)}`}
      </Text>
      <Button label="Next" icon={ChevronRight} {...getButtonProps(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 84 } });
