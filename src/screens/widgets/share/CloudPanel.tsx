import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useStore } from 'zustand';
import { getActiveLink } from '../../../core/sharing/cloudCopy';
import { getCloudStatus } from '../../../core/sharing/cloudStatus';
import { formatDateTime } from '../../../core/units/formatDate';
import type { CloudService } from '../../../services/cloud/createCloudService';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useServices } from '../../servicesContext';
import { useAction } from '../useAction';
import { CloudJobStatus } from './CloudJobStatus';
import { LinkControls } from './LinkControls';
import { RemoveCopyButton } from './RemoveCopyButton';

/** A larger selection's links are managed in each Item's Details. */
const MAX_LISTED_LINK_COUNT = 5;

interface CloudPanelProps {
  cloud: CloudService;
  itemIds: readonly string[];
  offersRemoval?: boolean;
}

/** The state of the Items' cloud copies, and their links. Empty until they are first exported. */
export function CloudPanel({ cloud, itemIds, offersRemoval }: CloudPanelProps) {
  const savedItems = useStore(useServices().items.state, (state) => state.items);
  const records = useStore(cloud.records);
  const exportAgain = useAction(() => cloud.exportItems(itemIds));

  const selectedIds = new Set(itemIds);
  const items = savedItems.filter((item) => selectedIds.has(item.id));
  const status = getCloudStatus(items, records);
  if (status.kind === 'notExported') return null;

  const linkRows = items
    .map((item) => ({ item, link: getActiveLink(records.copies.get(item.id) ?? null) }))
    .filter(({ link }) => link !== null || status.kind === 'current');

  return (
    <Column gap="sm">
      {status.kind === 'queued' && (
        <CloudJobStatus cloud={cloud} itemIds={itemIds} jobIds={status.jobIds} />
      )}
      {status.kind === 'failed' && (
        <Banner tone="danger" title="Cloud export failed" message={status.reason}>
          <Button label="Retry" onPress={exportAgain.run} />
        </Banner>
      )}
      {status.kind === 'outdated' && (
        <Banner tone="warning" icon={CloudAlert} title="Cloud copy is out of date">
          <Button label="Update cloud copy" onPress={exportAgain.run} />
        </Banner>
      )}
      {status.kind === 'current' && (
        <Banner
          tone="primary"
          icon={CloudCheck}
          title="Cloud copy is up to date"
          message={`Exported ${formatDateTime(status.exportedAt)}`}
        />
      )}
      {linkRows.length <= MAX_LISTED_LINK_COUNT &&
        linkRows.map(({ item, link }) => (
          <Column key={item.id} gap="xs">
            {items.length > 1 && <Text variant="bodyStrong">{item.name}</Text>}
            <LinkControls cloud={cloud} itemId={item.id} link={link} />
          </Column>
        ))}
      {offersRemoval && status.kind !== 'queued' && (
        <RemoveCopyButton cloud={cloud} itemIds={itemIds} />
      )}
    </Column>
  );
}
