import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { formatPosition } from '../../core/coordinates/formatPosition';
import { formatAccuracy } from '../../core/recording/fixStatus';
import { createManualPoint, type PlacedPoint } from '../../core/recording/placedPoint';
import type { UnitSystem } from '../../core/settings';
import { Button } from '../../ui/Button';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CoordinateSheet } from '../widgets/coordinates/CoordinateSheet';
import { CornerAverageSheet } from '../widgets/location/CornerAverageSheet';
import { useGpsPoint } from '../widgets/location/useGpsPoint';
import type { LiveFix } from '../widgets/location/useLiveFix';
import { useAction } from '../widgets/useAction';
import { useSettings } from '../widgets/useSettings';

interface PositionPickerProps {
  /** Null while the point follows the live fix. */
  point: PlacedPoint | null;
  liveFix: LiveFix;
  onPick: (point: PlacedPoint) => void;
}

function describeOrigin({ point, liveFix }: PositionPickerProps, units: UnitSystem): string {
  if (!point)
    return liveFix.fix
      ? 'Where you are. Tap the map to move it.'
      : 'Tap the map, or type coordinates.';
  if (point.source === 'gps') return `From GPS, ${formatAccuracy(point, units)}`;
  return point.source === 'map' ? 'Tapped on the map' : 'Entered by hand';
}

export function PositionPicker(props: PositionPickerProps) {
  const { point, liveFix, onPick } = props;
  const { units, coordinateFormat } = useSettings();
  const getGpsPoint = useGpsPoint();
  const [isAveraging, setIsAveraging] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const position = point ?? liveFix.fix;
  const buttonProps = { layout: 'stacked', style: layout.fill } as const;

  const pickGpsPoint = useAction(async () => {
    const gpsPoint = await getGpsPoint();
    if (gpsPoint) onPick(gpsPoint);
  });

  return (
    <Column gap="sm">
      <Column gap="none">
        <Text isCompact variant="figure">
          {position ? formatPosition(position, coordinateFormat) : 'No position yet'}
        </Text>
        <Text isCompact variant="caption" tone="muted">
          {describeOrigin(props, units)}
        </Text>
      </Column>
      <Row>
        <Button
          {...buttonProps}
          icon={LocateFixed}
          label="Use GPS"
          disabled={!liveFix.fix}
          onPress={() => pickGpsPoint.run()}
        />
        <Button
          {...buttonProps}
          icon={Target}
          label="Average"
          disabled={!liveFix.canUseGps}
          onPress={() => setIsAveraging(true)}
        />
        <Button
          {...buttonProps}
          icon={Keyboard}
          label="Type"
          accessibilityLabel="Type coordinates"
          onPress={() => setIsTyping(true)}
        />
      </Row>
      <CornerAverageSheet
        isOpen={isAveraging}
        onClose={() => setIsAveraging(false)}
        onAccept={onPick}
      />
      <CoordinateSheet
        title="Type coordinates"
        submitLabel="Use this position"
        isOpen={isTyping}
        onClose={() => setIsTyping(false)}
        onSubmit={(typedPosition, source) => onPick(createManualPoint(typedPosition, source))}
      />
    </Column>
  );
}
