import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useStore } from 'zustand';
import { OFFLINE_MESSAGE } from '../../../core/sharing/offlineError';
import type { CloudService } from '../../../services/cloud/createCloudService';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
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
  const upload = progress && jobIds.includes(progress.jobId) ? progress : null;
  return (
    <Card>
      <ProgressBar
        label={
          upload
            ? `Uploading file ${upload.sentFileCount + 1} of ${upload.totalFileCount}`
            : 'Waiting to upload…'
        }
        fraction={upload ? upload.sentFileCount / upload.totalFileCount : 0}
        onCancel={cancel.run}
      />
    </Card>
  );
}
