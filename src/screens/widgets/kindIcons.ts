import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Route from 'lucide-react-native/icons/route';
import type { ItemKind } from '../../core/items/model';
import type { IconGlyph } from '../../ui/Icon';

export const KIND_ICONS: Record<ItemKind, IconGlyph> = {
  path: Route,
  area: Pentagon,
  point: MapPin,
};
