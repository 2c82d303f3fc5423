import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { formatCompassPoint, type Course } from '../../core/guidance/course';
import { formatBearing } from '../../core/items/sides';
import { formatLength } from '../../core/units/format';
import { Column, layout } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing, typography } from '../../ui/theme';
import { useServices } from '../servicesContext';
import { useSettings } from '../widgets/useSettings';
import { CompassDial } from './CompassDial';
import { getGuideMessage } from './guideMessage';

/** In a lower window the figures stand beside the dial instead of below it. */
const MIN_STACKED_HEIGHT = 700;
const COMPACT_DIAL_SIZE = 176;
const MAX_DIAL_SIZE = 340;

interface CoursePanelProps {
  /** Null until there is a fix. */
  course: Course | null;
  staleAgeS: number | null;
}

export function CoursePanel({ course, staleAgeS }: CoursePanelProps) {
  const { units } = useSettings();
  const guideState = useStore(useServices().guide.state);
  const { width, height } = useWindowDimensions();
  const isStacked = height >= MIN_STACKED_HEIGHT;
  const dialSize = isStacked
    ? Math.min(MAX_DIAL_SIZE, height * 0.32)
    : Math.min(COMPACT_DIAL_SIZE, width * 0.44);
  const { instruction, hint, tone } = getGuideMessage(course, staleAgeS, guideState);

  return (
    <Column gap="sm">
      <View style={[styles.course, !isStacked && styles.sideBySide]}>
        <CompassDial
          size={dialSize}
          label={instruction}
          headingDeg={guideState.heading?.headingDeg ?? 0}
          bearingDeg={course?.bearingDeg ?? null}
          isAimed={guideState.heading !== null && staleAgeS === null}
          hasArrived={guideState.hasArrived && course !== null && staleAgeS === null}
        />
        <View style={styles.figures}>
          <Text
            isCompact
            variant={isStacked ? 'title' : 'figure'}
            tone={tone}
            aria-live="polite"
            style={layout.centeredText}
          >
            {instruction}
          </Text>
          {course && (
            <>
              <Text
                variant="readout"

                style={[layout.centeredText, !isStacked && styles.compactDistance]}
              >
                {formatLength(course.distanceM, units)}
              </Text>
              <Text isCompact variant="bodyStrong" style={layout.centeredText}>
                {`${formatBearing(course.bearingDeg)} ${formatCompassPoint(course.bearingDeg)} from true\u00a0north`}
              </Text>
            </>
          )}
        </View>
      </View>
      <Text variant="caption" tone="muted" style={[layout.centeredText, styles.hint]}>
        {hint}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  course: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  sideBySide: { flexDirection: 'row' },
  figures: { flexGrow: 1, flexShrink: 1 },
  // Two lines, so that the map keeps its size when the hint changes.
  hint: { minHeight: 2 * typography.caption.lineHeight },
  compactDistance: { fontSize: 34, lineHeight: 42 },
});
