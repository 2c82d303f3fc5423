import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import { formatMissingPoints, getMissingPointCount } from '../../core/items/minimumPoints';
import { Button } from '../../ui/Button';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { EditSession } from './useEditSession';

interface CrosshairControlsProps {
  session: EditSession;
  onPressAtCrosshair: () => void;
}

/** The buttons of the two tools that place points: moving one, and drawing an exclusion. */
export function CrosshairControls({ session, onPressAtCrosshair }: CrosshairControlsProps) {
  const isDrawing = session.tool === 'exclusion';
  const missingCount = getMissingPointCount('area', session.sketch.positions);
  const nextStep = missingCount > 0 ? formatMissingPoints(missingCount) : 'Then tap Done';
  const buttonProps = { layout: 'stacked', style: layout.fill } as const;

  return (
    <>
      <Text isCompact variant="captionStrong" role="status">
        {isDrawing
          ? `Tap the corners to exclude. ${nextStep}.`
          : 'Tap the new spot, or aim the crosshair at it.'}
      </Text>
      <Row>
        <Button {...buttonProps} icon={X} label="Cancel" onPress={session.closeTool} />
        <Button
          {...buttonProps}
          variant="tonal"
          icon={Crosshair}
          label={isDrawing ? 'Add here' : 'Move here'}
          onPress={onPressAtCrosshair}
        />
        {isDrawing && (
          <Button
            {...buttonProps}
            variant="tonal"
            icon={Check}
            label="Done"
            disabled={missingCount > 0}
            onPress={session.finishExclusion}
          />
        )}
      </Row>
    </>
  );
}
