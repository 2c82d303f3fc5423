import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ImportCandidate } from '../../core/formats/importPreview';
import { formatCount } from '../../core/units/formatNumber';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { showToast } from '../../ui/toast';
import type { ScreenProps } from '../routes';
import { useServices } from '../servicesContext';
import { FieldIllustration } from '../widgets/FieldIllustration';
import { useAction } from '../widgets/useAction';
import { CandidateList } from './CandidateList';
import { ImportProgress } from './ImportProgress';
import { TableKindControl } from './TableKindControl';
import { useCandidateSelection } from './useCandidateSelection';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { fileImport } = useServices();
  const preview = useStore(fileImport.state, (state) => state.preview);
  const isWorking = useStore(fileImport.state, (state) => state.progress !== null);
  const selection = useCandidateSelection(preview?.candidates);
  const pick = useAction(() => fileImport.pickFiles());
  const save = useAction(async (candidates: readonly ImportCandidate[]) => {
    const items = await fileImport.saveCandidates(candidates);
    if (!items) return;
    showToast(`Imported ${formatCount(items.length, 'record')}`, 'success');
    if (!navigation.isFocused()) return;
    if (items.length === 1 && items[0]) navigation.replace('Details', { itemId: items[0].id });
    else navigation.goBack();
  });

  useEffect(
    () => navigation.addListener('beforeRemove', () => fileImport.discardPreview()),
    [navigation, fileImport],
  );

  const progress = isWorking && <ImportProgress />;

  if (preview && preview.candidates.length > 0) {
    const { selectedCandidates } = selection;
    const importButton = (
      <Button
        label={`Import ${formatCount(selectedCandidates.length, 'record')}`}
        variant="primary"
        disabled={selectedCandidates.length === 0}
        onPress={() => save.run(selectedCandidates)}
      />
    );
    return (
      <Screen title="Import" footer={progress || importButton}>
        <CandidateList preview={preview} selection={selection} />
      </Screen>
    );
  }

  const pickButton = (
    <Button
      label={preview ? 'Choose another file' : 'Choose a file'}
      icon={FileUp}
      variant="primary"
      onPress={pick.run}
    />
  );
  return (
    <Screen title="Import" footer={progress || pickButton}>
      {isWorking ? (
        <Spinner />
      ) : (
        <ScrollBody>
          {preview?.notices.map(({ subject, reason }, index) => (
            <Banner key={index} tone="danger" title={`Cannot import ${subject}`} message={reason} />
          ))}
          {preview?.tableKind && <TableKindControl tableKind={preview.tableKind} />}
          <EmptyState
            picture={!preview && <FieldIllustration />}
            title="Bring a boundary or a track"
            message="GPX, KML, KMZ, GeoJSON and CSV files work. They are read on this device, with no signal needed."
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
