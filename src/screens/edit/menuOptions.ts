import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Camera from 'lucide-react-native/icons/camera';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import SquaresSubtract from 'lucide-react-native/icons/squares-subtract';
import Trash from 'lucide-react-native/icons/trash';
import type { Vertex } from '../../core/items/model';
import type { UnitSystem } from '../../core/settings';
import { formatArea } from '../../core/units/format';
import type { MenuOption } from '../../ui/MenuSheet';
import type { EditSession } from './useEditSession';

/** An imported area can have thousands of holes; a later one is listed while it is selected. */
const MAX_LISTED_HOLE_COUNT = 20;

export function getMoveOptions(session: EditSession, onTypeCoordinates: () => void): MenuOption[] {
  return [
    { label: 'Type coordinates', icon: Keyboard, onSelect: onTypeCoordinates },
    { label: 'Use the crosshair', icon: Crosshair, onSelect: () => session.setTool('move') },
  ];
}

export function getInsertOptions({ insertPoint }: EditSession, vertex: Vertex): MenuOption[] {
  return [
    {
      label: 'Before this point',
      icon: ArrowLeftToLine,
      onSelect: () => insertPoint(vertex, 'before'),
    },
    {
      label: 'After this point',
      icon: ArrowRightToLine,
      onSelect: () => insertPoint(vertex, 'after'),
    },
  ];
}

export function getPhotoOptions({ photoCapture }: EditSession, vertex: Vertex): MenuOption[] {
  return [
    { label: 'Take photo', icon: Camera, onSelect: () => photoCapture.takePhoto(vertex.id) },
    { label: 'Choose photos', icon: Images, onSelect: () => photoCapture.pickPhotos(vertex.id) },
  ];
}

export function getExclusionOptions(session: EditSession, units: UnitSystem): MenuOption[] {
  const holes = session.measurement.breakdown?.holes ?? [];
  const listedHoles = holes.filter(
    ({ part }, index) => index < MAX_LISTED_HOLE_COUNT || part === session.selection?.vertex.part,
  );
  return [
    {
      label: 'Draw an exclusion',
      description: 'Leave out a pond, building or wood',
      icon: SquaresSubtract,
      onSelect: () => session.setTool('exclusion'),
    },
    ...listedHoles.map(({ part, areaM2 }) => ({
      label: `Delete exclusion ${part}`,
      description: formatArea(areaM2, units),
      icon: Trash,
      isDestructive: true,
      onSelect: () => session.deleteHole(part),
    })),
  ];
}
