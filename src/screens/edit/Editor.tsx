import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { assertDistinctFromNeighbors, type Placement } from '../../core/editing/editDraft';
import type { LoadedItem } from '../../core/items/model';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { readableColumn, spacing } from '../../ui/theme';
import { CoordinateSheet } from '../widgets/coordinates/CoordinateSheet';
import { InfoTab } from './InfoTab';
import { MapTab } from './MapTab';
import { PointsTab } from './PointsTab';
import { useEditSession, type EditTool } from './useEditSession';
import { useSave } from './useSave';

const TABS = [
  { value: 'map', label: 'Map' },
  { value: 'points', label: 'Points' },
  { value: 'info', label: 'Name & photos' },
] as const;

/** From this window width on, the tabs fit in the header and leave more height to the map. */
const MIN_SINGLE_ROW_WIDTH = 660;

interface EditorProps {
  original: LoadedItem;
  initialTool: EditTool;
}

export function Editor({ original, initialTool }: EditorProps) {
  const session = useEditSession(original, initialTool);
  const { draft, selection } = session;
  const save = useSave(original.item, session);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('map');
  const [isTypingCoordinates, setIsTypingCoordinates] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasTabsInHeader = width >= MIN_SINGLE_ROW_WIDTH * fontScale;

  function typeCoordinates(index: number) {
    session.selectIndex(index);
    setIsTypingCoordinates(true);
  }

  function submitCoordinates(placement: Placement) {
    if (!selection) return;
    assertDistinctFromNeighbors(draft, selection.index, placement);
    session.movePoint(selection.vertex, placement);
  }

  const tabBar = session.tool === 'select' && (
    <View style={hasTabsInHeader ? styles.tabsInHeader : styles.tabsBelowHeader}>
      <SegmentedControl label="What to edit" options={TABS} value={tab} onChange={setTab} />
    </View>
  );

  return (
    <Screen
      title="Edit"
      isFullWidth
      actions={
        <>
          {hasTabsInHeader && tabBar}
          <IconButton
            icon={Undo}
            label="Undo"
            disabled={!session.canUndo}
            onPress={session.undoStep}
          />
          <IconButton
            icon={Redo}
            label="Redo"
            disabled={!session.canRedo}
            onPress={session.redoStep}
          />
          <Button
            variant="primary"
            label="Save"
            isBusy={save.isBusy}
            onPress={() => save.run()}
            style={styles.saveButton}
          />
        </>
      }
    >
      {!hasTabsInHeader && tabBar}
      {tab === 'map' && <MapTab session={session} onTypeCoordinates={typeCoordinates} />}
      {tab === 'points' && (
        <PointsTab
          session={session}
          onTypeCoordinates={typeCoordinates}
          onShowOnMap={(index) => {
            session.selectIndex(index);
            setTab('map');
          }}
        />
      )}
      {tab === 'info' && <InfoTab session={session} />}
      <CoordinateSheet
        title={`Move point ${(selection?.index ?? 0) + 1}`}
        submitLabel="Move point"
        isOpen={isTypingCoordinates}
        initialPosition={selection?.vertex}
        reference={selection && { position: selection.vertex, label: 'where it is now' }}
        onSubmit={(position, source) => submitCoordinates({ ...position, source })}
        onClose={() => setIsTypingCoordinates(false)}
      />
      {session.photoCapture.modal}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabsInHeader: { flexGrow: 1, maxWidth: 420, paddingHorizontal: spacing.lg },
  tabsBelowHeader: { ...readableColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  saveButton: { paddingHorizontal: spacing.lg, marginLeft: spacing.xs, marginRight: spacing.md },
});
