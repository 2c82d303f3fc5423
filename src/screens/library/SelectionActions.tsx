import Layers from 'lucide-react-native/icons/layers';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { formatCount } from '../../core/units/formatNumber';
import { Button } from '../../ui/Button';
import { askConfirmation } from '../../ui/dialog';
import { IconButton } from '../../ui/IconButton';
import { layout, Row } from '../../ui/Stack';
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
    <Row>
      <IconButton
        icon={Trash}
        label="Delete"
        tone="danger"
        disabled={disabled}
        onPress={deleteSelection.run}
      />
      <IconButton
        icon={Share2}
        label="Share"
        disabled={disabled}
        onPress={() => setIsSharing(true)}
      />
      <Button
        label="Combined Map"
        icon={Layers}
        variant="primary"
        disabled={disabled}
        onPress={() => navigation.navigate('CombinedMap', { itemIds })}
        style={layout.fill}
      />
      <ShareSheet itemIds={itemIds} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </Row>
  );
}
