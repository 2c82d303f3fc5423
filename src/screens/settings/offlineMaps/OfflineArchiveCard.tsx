import FileDown from 'lucide-react-native/icons/file-down';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { formatFileSize } from '../../../core/units/formatFileSize';
import { Card } from '../../../ui/Card';
import { askConfirmation } from '../../../ui/dialog';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { ProgressBar } from '../../../ui/ProgressBar';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useServices } from '../../servicesContext';
import { showError } from '../../widgets/showError';
import { useAction } from '../../widgets/useAction';
import { useLongAction } from '../../widgets/useLongAction';

export function OfflineArchiveCard() {
  const { map } = useServices();
  const archive = useStore(map.state, (state) => state.archive);
  useEffect(() => void map.loadArchive().catch(showError), [map]);

  const importArchive = useLongAction((options) => map.importArchive(options));
  const removeArchive = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Remove the offline map?',
      message: 'Only the copy in this app is removed. You can import the file again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await map.removeArchive();
  });

  if (importArchive.isBusy) {
    return (
      <Card>
        <ProgressBar
          label="Importing the map…"
          fraction={importArchive.fraction}
          onCancel={importArchive.cancel}
        />
      </Card>
    );
  }

  return (
    <Card isList>
      {archive && (
        <>
          <ListRow
            icon={HardDrive}
            label={archive.name}
            description={formatFileSize(archive.sizeBytes)}
            trailing={
              <IconButton
                icon={Trash}
                tone="danger"
                label="Remove offline map"
                onPress={removeArchive.run}
              />
            }
          />
          <SwitchRow
            icon={MapIcon}
            label="Open maps with it"
            description="Within its region. Each map has a button to switch."
            value={archive.isDefault}
            onChange={(isDefault) => void map.setArchiveDefault(isDefault).catch(showError)}
          />
        </>
      )}
      <ListRow
        icon={FileDown}
        label={archive ? 'Replace offline map' : 'Import offline map'}
        description="A PMTiles file of your region works with no signal at all."
        onPress={importArchive.run}
      />
    </Card>
  );
}
