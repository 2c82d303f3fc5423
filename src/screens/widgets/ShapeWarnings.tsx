import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { CROSSING_WARNING } from '../../core/geo/crossings';
import { HOLE_PROBLEM_MESSAGES, type AreaBreakdown } from '../../core/items/areaBreakdown';
import { Icon } from '../../ui/Icon';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export type ShapeProblems = Pick<AreaBreakdown, 'crossings' | 'holeProblems'>;

/** Smaller than a Banner, which would leave a small phone little room for the map. */
export function ShapeWarnings({ problems }: { problems: ShapeProblems | null }) {
  if (!problems) return null;
  const warnings = problems.holeProblems.map((problem) => HOLE_PROBLEM_MESSAGES[problem]);
  if (problems.crossings.length > 0) warnings.unshift(CROSSING_WARNING);

  return warnings.map((warning) => (
    <Row key={warning} role="alert" style={styles.warning}>
      <Icon glyph={TriangleAlert} tone="warning" size={18} />
      <Text isCompact variant="captionStrong" tone="warning" style={layout.fill}>
        {warning}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({ warning: { paddingVertical: 2 } });
