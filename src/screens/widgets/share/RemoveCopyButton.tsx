import type { CloudService } from '../../../services/cloud/createCloudService';
import { Button } from '../../../ui/Button';
import { askConfirmation } from '../../../ui/dialog';
import { useAction } from '../useAction';

interface RemoveCopyButtonProps {
  cloud: CloudService;
  itemIds: readonly string[];
}

export function RemoveCopyButton({ cloud, itemIds }: RemoveCopyButtonProps) {
  const remove = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Remove from the cloud?',
      message: 'Any link stops working. Everything on this device stays.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await cloud.removeCopies(itemIds);
  });
  return (
    <Button variant="plain" label="Remove from cloud" isBusy={remove.isBusy} onPress={remove.run} />
  );
}
