import Layers from 'lucide-react-native/icons/layers';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { formatCount } from '../../core/units/formatNumber';
import { ActionBar } from '../../ui/ActionBar';
import { askConfirmation } from '../../ui/dialog';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { ShareSheet } from '../widgets/share/ShareSheet';
import { useAction } from '../widgets/useAction';

interface SelectionActionsProps {
  itemIds: string[];
  onDeleted: () => void;
}

export function SelectionActions({ itemIds, onDeleted }: SelectionActionsProps) {
  const { items } = useServices();
  const navigation = useAppNavigation();
  const [isSharing, setIsSharing] = useState(false);

  const deleteSelection = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${formatCount(itemIds.length, 'record')}?`,
      message: 'Points, photos and cloud copies are deleted too. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await items.deleteItems(itemIds);
    onDeleted();
  });

  const disabled = itemIds.length === 0 || deleteSelection.isBusy;
  return (
    <>
      <ActionBar
        buttons={[
          {
            label: 'Delete',
            icon: Trash,
            variant: 'danger',
            disabled,
            onPress: deleteSelection.run,
          },
          { label: 'Share', icon: Share2, disabled, onPress: () => setIsSharing(true) },
          {
            label: 'Combined Map',
            icon: Layers,
            variant: 'primary',
            disabled,
            onPress: () => navigation.navigate('CombinedMap', { itemIds }),
          },
        ]}
      />
      <ShareSheet itemIds={itemIds} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </>
  );
}
