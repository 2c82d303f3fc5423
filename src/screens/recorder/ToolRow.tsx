import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pause from 'lucide-react-native/icons/pause';
import PenOff from 'lucide-react-native/icons/pen-off';
import Undo from 'lucide-react-native/icons/undo-2';
import { Button, type ButtonProps } from '../../ui/Button';
import { layout, Row } from '../../ui/Stack';
import { SwitchIndicator } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { createStylesHook, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useServices } from '../servicesContext';
import { showError } from '../widgets/showError';
import { useSettings } from '../widgets/useSettings';
import type { SheetName } from './RecorderSheets';
import type { RecorderStatus } from './recorderStatus';
import type { Drawing } from './useDrawing';

interface ToolRowProps extends RecorderStatus {
  drawing: Drawing;
  onOpenSheet: (name: SheetName) => void;
}

export function ToolRow({ recording, liveFix, isPaused, drawing, onOpenSheet }: ToolRowProps) {
  const { recorder } = useServices();
  return (
    <Row wraps gap="xs">
      <AutoTrackSwitch disabled={!liveFix.canUseGps} />
      <Tool
        icon={Undo}
        label="Undo"
        accessibilityLabel="Undo last point"
        disabled={recording.addedCount === 0}
        onPress={() => void recorder.undoLastPoint().catch(showError)}
      />
      {drawing.isActive ? (
        <Tool
          icon={PenOff}
          label="Done"
          accessibilityLabel="Done drawing"
          variant="tonal"
          onPress={() => drawing.setIsOn(false)}
        />
      ) : (
        <Tool
          icon={Pause}
          label="Pause"
          disabled={isPaused}
          onPress={() => void recorder.pause().catch(showError)}
        />
      )}
      <Tool icon={Camera} label="Photo" onPress={() => onOpenSheet('photos')} />
      <Tool
        icon={Keyboard}
        label="Type"
        accessibilityLabel="Type coordinates"
        variant={liveFix.canUseGps ? 'secondary' : 'tonal'}
        disabled={isPaused}
        onPress={() => onOpenSheet('coordinates')}
      />
    </Row>
  );
}

function Tool(props: ButtonProps) {
  return <Button {...props} layout="stacked" style={layout.grow} />;
}

function AutoTrackSwitch({ disabled }: { disabled: boolean }) {
  const styles = useStyles();
  const { settings } = useServices();
  const { autoTrack } = useSettings();
  return (
    <Touchable
      role="switch"
      aria-label="Auto-track"
      aria-checked={autoTrack}
      disabled={disabled}
      onPress={() => void settings.updateSettings({ autoTrack: !autoTrack }).catch(showError)}
      style={[styles.autoTrack, autoTrack && styles.activeAutoTrack]}
    >
      <SwitchIndicator isOn={autoTrack} />
      <Text isCompact variant="captionStrong" tone={autoTrack ? 'primary' : 'text'}>
        Auto-track
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  autoTrack: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.regular,
    backgroundColor: colors.surface,
  },
  activeAutoTrack: { backgroundColor: colors.primarySurface },
}));
