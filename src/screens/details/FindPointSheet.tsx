import Compass from 'lucide-react-native/icons/compass';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { formatPosition } from '../../core/coordinates/formatPosition';
import type { LoadedItem } from '../../core/items/model';
import { MenuSheet } from '../../ui/MenuSheet';
import { showToast } from '../../ui/toast';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { showError } from '../widgets/showError';
import { useSettings } from '../widgets/useSettings';

interface FindPointSheetProps extends LoadedItem {
  vertexIndex: number;
  onClose: () => void;
}

export function FindPointSheet({ item, vertices, vertexIndex, onClose }: FindPointSheetProps) {
  const { device } = useServices();
  const navigation = useAppNavigation();
  const { coordinateFormat } = useSettings();
  const vertex = vertices[vertexIndex];
  if (!vertex) return null;

  const pointName = item.kind === 'point' ? item.name : `point ${vertexIndex + 1}`;
  const coordinates = formatPosition(vertex, coordinateFormat);

  async function copyCoordinates() {
    await device.copyText(coordinates);
    showToast('Coordinates copied', 'success');
  }

  return (
    <MenuSheet
      title="Find this point"
      isOpen
      onClose={onClose}
      options={[
        {
          label: 'Open in maps app',
          description: `Directions to ${pointName}`,
          icon: ExternalLink,
          onSelect: () => void device.openDirections(vertex, item.name).catch(showError),
        },
        {
          label: 'Guide me',
          description: 'An arrow and the distance; works with no signal',
          icon: Compass,
          onSelect: () => navigation.navigate('Guide', { itemId: item.id, vertexIndex }),
        },
        {
          label: 'Copy coordinates',
          description: coordinates,
          icon: Copy,
          onSelect: () => void copyCoordinates().catch(showError),
        },
      ]}
    />
  );
}
