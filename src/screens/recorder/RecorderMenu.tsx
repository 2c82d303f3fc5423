import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import { MenuSheet, type MenuOption } from '../../ui/MenuSheet';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { askDiscardRecording } from '../widgets/askDiscardRecording';
import { useAction } from '../widgets/useAction';
import type { RecorderStatus } from './recorderStatus';

interface RecorderMenuProps extends RecorderStatus {
  isOpen: boolean;
  onClose: () => void;
  onDraw: () => void;
  onAverage: () => void;
  onMarkPoint: () => void;
}

export function RecorderMenu(props: RecorderMenuProps) {
  const { recording, liveFix, isPaused, isOpen, onClose } = props;
  const { recorder } = useServices();
  const navigation = useAppNavigation();

  const discard = useAction(async () => {
    if (!(await askDiscardRecording(recording))) return;
    await recorder.discard();
    navigation.goBack();
  });

  const options: MenuOption[] = [
    {
      icon: PenLine,
      label: 'Draw on the map',
      description: 'For points you cannot reach',
      disabled: isPaused,
      onSelect: props.onDraw,
    },
    {
      icon: Target,
      label: 'Add averaged GPS point',
      description: 'Stand still for a more exact corner',
      disabled: isPaused || !liveFix.canUseGps,
      onSelect: props.onAverage,
    },
    {
      icon: MapPin,
      label: 'Mark a point',
      description: 'Save this spot as its own record',
      disabled: !liveFix.fix,
      onSelect: props.onMarkPoint,
    },
    {
      icon: Compass,
      label: 'Guide me to the start',
      description: 'The recording goes on meanwhile',
      disabled: recording.addedCount === 0,
      onSelect: () => navigation.navigate('Guide', { itemId: recording.itemId, vertexIndex: 0 }),
    },
    { icon: Trash, label: 'Discard', isDestructive: true, onSelect: discard.run },
  ];
  return <MenuSheet title="More" options={options} isOpen={isOpen} onClose={onClose} />;
}
