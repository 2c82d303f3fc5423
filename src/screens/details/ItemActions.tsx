import Map from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { ActionBar } from '../../ui/ActionBar';
import { useAppNavigation } from '../routes';
import { ShareSheet } from '../widgets/share/ShareSheet';

export function ItemActions({ itemId }: { itemId: string }) {
  const navigation = useAppNavigation();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <ActionBar
        buttons={[
          { label: 'Edit', icon: Pencil, onPress: () => navigation.navigate('Edit', { itemId }) },
          {
            label: 'View on map',
            icon: Map,
            onPress: () => navigation.navigate('ItemMap', { itemId }),
          },
          { label: 'Share', icon: Share2, variant: 'primary', onPress: () => setIsSharing(true) },
        ]}
      />
      <ShareSheet itemIds={[itemId]} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </>
  );
}
