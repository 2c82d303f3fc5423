import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { LINK_LIFETIME_DAYS } from '../../../core/protocol/link';
import type { ShareLink } from '../../../core/sharing/cloudCopy';
import { formatLinkExpiry } from '../../../core/sharing/messageText';
import type { CloudService } from '../../../services/cloud/createCloudService';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { askConfirmation } from '../../../ui/dialog';
import { Column, layout, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { useServices } from '../../servicesContext';
import { useAction } from '../useAction';

interface LinkControlsProps {
  cloud: CloudService;
  itemId: string;
  link: ShareLink | null;
}

export function LinkControls({ cloud, itemId, link }: LinkControlsProps) {
  const { device } = useServices();
  const create = useAction(() => cloud.ensureLink(itemId));
  const copy = useAction(async (url: string) => {
    await device.copyText(url);
    showToast('Link copied', 'success');
  });
  const revoke = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Revoke this link?',
      message: 'It stops working for everyone who has it. Your cloud copy stays.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cloud.revokeLink(itemId);
    showToast('Link revoked', 'success');
  });

  if (!link) {
    return (
      <Button
        variant="tonal"
        icon={Link}
        label="Make a link"
        caption={`Works for ${LINK_LIFETIME_DAYS} days`}
        isBusy={create.isBusy}
        onPress={create.run}
      />
    );
  }
  return (
    <Card>
      <Column gap="xs">
        <Text variant="captionStrong" selectable>
          {link.url}
        </Text>
        <Text variant="caption" tone="muted">
          {formatLinkExpiry(link)}. Anyone who has the link can see this record.
        </Text>
      </Column>
      <Row wraps>
        <Button
          variant="tonal"
          icon={Copy}
          label="Copy link"
          style={layout.grow}
          onPress={() => copy.run(link.url)}
        />
        <Button
          variant="danger"
          icon={Unlink}
          label="Revoke link"
          style={layout.grow}
          isBusy={revoke.isBusy}
          onPress={revoke.run}
        />
      </Row>
    </Card>
  );
}
