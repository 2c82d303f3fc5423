import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useMemo, useRef, useState } from 'react';
import type { RecordingSnapshot } from '../../services/recorder/recorderState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SplitLayout } from '../../ui/SplitLayout';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { useLiveFix } from '../widgets/location/useLiveFix';
import type { MapPanelHandle } from '../widgets/map/mapPanelProps';
import { useAreaBreakdown } from '../widgets/useAreaBreakdown';
import { useSettings } from '../widgets/useSettings';
import { MainButtons } from './MainButtons';
import { RecorderBanners } from './RecorderBanners';
import { RecorderMap } from './RecorderMap';
import { RecorderSheets, type SheetName } from './RecorderSheets';
import { RecorderTitle } from './RecorderTitle';
import { RecordingFigures } from './RecordingFigures';
import { ToolRow } from './ToolRow';
import { useDrawing } from './useDrawing';
import { useIsLoopClosed } from './useIsLoopClosed';

/** In a shorter window the figure comes first, and the tools scroll below it. */
const MIN_HEIGHT_FOR_DOCKED_TOOLS = 380;

export function RecorderView({ recording }: { recording: RecordingSnapshot }) {
  const liveFix = useLiveFix();
  const { autoTrack } = useSettings();
  const mapRef = useRef<MapPanelHandle>(null);
  const isPaused = recording.status === 'paused' || recording.isInterrupted;
  const drawing = useDrawing(recording, isPaused);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const checkedVertices = useMemo(() => recording.getVerticesToCheck(), [recording]);
  const breakdown = useAreaBreakdown(checkedVertices);
  const isLoopClosed = useIsLoopClosed(recording, liveFix.fix);
  // Until a walk returns to its start, the straight closing edge often crosses the track.
  const isMidWalk =
    autoTrack && !isPaused && !recording.closure && recording.vertices.at(-1)?.source === 'gps';
  const problems = isMidWalk ? null : breakdown;
  const status = { recording, liveFix, isPaused, isLoopClosed };
  const isShortWindow = useIsShortWindow(MIN_HEIGHT_FOR_DOCKED_TOOLS);
  const toolRow = <ToolRow {...status} drawing={drawing} onOpenSheet={setOpenSheet} />;

  function addAtCrosshair() {
    const press = mapRef.current?.getCenterPress();
    if (press) drawing.addPress(press);
  }

  return (
    <Screen
      isFullWidth
      title={<RecorderTitle {...status} onRename={() => setOpenSheet('rename')} />}
      actions={
        <IconButton icon={EllipsisVertical} label="More" onPress={() => setOpenSheet('menu')} />
      }
    >
      <SplitLayout
        maxPanelHeight="70%"
        map={<RecorderMap {...status} mapRef={mapRef} drawing={drawing} problems={problems} />}
        footer={
          <>
            {!isShortWindow && toolRow}
            <MainButtons
              {...status}
              onAddAtCrosshair={drawing.isActive ? addAtCrosshair : null}
              onAverage={() => setOpenSheet('average')}
            />
          </>
        }
      >
        {!isShortWindow && <RecorderBanners {...status} />}
        <RecordingFigures
          {...status}
          breakdown={breakdown}
          problems={problems}
          isDrawing={drawing.isActive}
        />
        {isShortWindow && <RecorderBanners {...status} />}
        {isShortWindow && toolRow}
      </SplitLayout>
      <RecorderSheets
        {...status}
        openSheet={openSheet}
        setOpenSheet={setOpenSheet}
        onDraw={() => drawing.setIsOn(true)}
      />
    </Screen>
  );
}
