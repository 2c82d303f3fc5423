import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import type { Elevation } from '../../core/tracking/elevation';
import { formatLength, formatWholeLength } from '../../core/units/format';
import { FactRow } from '../../ui/FactRow';
import { GraphPaper } from '../../ui/GraphPaper';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme';
import { useSettings } from '../widgets/useSettings';

const HEIGHT = 144;
const PADDING = { x: spacing.sm, y: 28 };
/** Keeps level ground from being stretched into hills. */
const MIN_ALTITUDE_RANGE_M = 20;

export function ElevationProfile({ elevation, width }: { elevation: Elevation; width: number }) {
  const colors = useColors();
  const { units } = useSettings();
  const { profile, minAltitudeM, maxAltitudeM } = elevation;
  const lengthM = profile.at(-1)?.distanceM ?? 0;
  const scaleX = (width - 2 * PADDING.x) / Math.max(lengthM, 1);
  const scaleY =
    (HEIGHT - 2 * PADDING.y) / Math.max(maxAltitudeM - minAltitudeM, MIN_ALTITUDE_RANGE_M);
  const points = profile.map(({ distanceM, altitudeM }) => [
    PADDING.x + distanceM * scaleX,
    HEIGHT - PADDING.y - (altitudeM - minAltitudeM) * scaleY,
  ]);
  const linePath = `M${points.join('L')}`;
  const lowest = formatWholeLength(minAltitudeM, units);
  const highest = formatWholeLength(maxAltitudeM, units);

  return (
    <Section title="Elevation">
      <View accessible role="img" aria-label={`Elevation profile, from ${lowest} to ${highest}`}>
        <GraphPaper width={width} height={HEIGHT}>
          <Path
            d={`${linePath}V${HEIGHT - PADDING.y}H${points[0]?.[0]}Z`}
            fill={colors.primary}
            fillOpacity={0.2}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </GraphPaper>
        <View style={[StyleSheet.absoluteFill, styles.altitudeLabels]}>
          <Text isCompact variant="captionStrong">{`Highest ${highest}`}</Text>
          <Text isCompact variant="captionStrong">{`Lowest ${lowest}`}</Text>
        </View>
      </View>
      <FactRow isQuiet label="Start" value={`End, ${formatLength(lengthM, units)}`} />
    </Section>
  );
}

const styles = StyleSheet.create({
  altitudeLabels: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
