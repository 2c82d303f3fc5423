import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useStore } from 'zustand';
import { OFFLINE_MESSAGE } from '../../../core/sharing/offlineError';
import type { CloudService } from '../../../services/cloud/createCloudService';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Column, Row } from '../../../ui/Stack';
import { useAction } from '../useAction';

interface CloudJobStatusProps {
  cloud: CloudService;
  itemIds: readonly string[];
  jobIds: string[];
}

/** The progress of queued Items, or the reason why they wait. */
export function CloudJobStatus({ cloud, itemIds, jobIds }: CloudJobStatusProps) {
  const { isOnline, progress } = useStore(cloud.state);
  const cancel = useAction(() => cloud.cancelExport(itemIds));

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={OFFLINE_MESSAGE}
        message="The export is pending, and starts by itself when you are back online."
      >
        <Button label="Cancel export" onPress={cancel.run} />
      </Banner>
    );
  }
  return (
    <Card>
      <Row>
        <Column fills>
          {progress && jobIds.includes(progress.jobId) ? (
            <ProgressBar
              label={`Uploading file ${progress.sentFileCount + 1} of ${progress.totalFileCount}`}
              fraction={progress.sentFileCount / progress.totalFileCount}
            />
          ) : (
            <ProgressBar label="Waiting to upload…" fraction={0} />
          )}
        </Column>
        <Button
          variant="plain"
          label="Cancel"
          accessibilityLabel="Cancel export"
          onPress={cancel.run}
        />
      </Row>
    </Card>
  );
}
