import { useState, type Dispatch, type SetStateAction } from 'react';
import { createVertex } from '../../core/items/createVertex';
import type { Item } from '../../core/items/model';
import { createManualPoint } from '../../core/recording/placedPoint';
import { useServices } from '../servicesContext';
import { CoordinateSheet } from '../widgets/coordinates/CoordinateSheet';
import { CornerAverageSheet } from '../widgets/location/CornerAverageSheet';
import { useGpsPoint } from '../widgets/location/useGpsPoint';
import { useAction } from '../widgets/useAction';
import { NameSheet } from './NameSheet';
import { PhotoSheet } from './PhotoSheet';
import { RecorderMenu } from './RecorderMenu';
import type { RecorderStatus } from './recorderStatus';

export type SheetName = 'menu' | 'rename' | 'coordinates' | 'average' | 'photos' | 'markedPoint';

interface RecorderSheetsProps extends RecorderStatus {
  openSheet: SheetName | null;
  setOpenSheet: Dispatch<SetStateAction<SheetName | null>>;
  onDraw: () => void;
}

export function RecorderSheets({
  openSheet,
  setOpenSheet,
  onDraw,
  ...status
}: RecorderSheetsProps) {
  const { recording } = status;
  const { recorder, items, device } = useServices();
  const getGpsPoint = useGpsPoint();
  const [markedItem, setMarkedItem] = useState<Item | null>(null);
  const lastVertex = recording.vertices.at(-1);

  function getSheetProps(name: SheetName) {
    return {
      isOpen: openSheet === name,
      // A sheet reports its closing after the animation, when the next one may be open already.
      onClose: () => setOpenSheet((current) => (current === name ? null : current)),
    };
  }

  // The point is saved before it is named, so the user may walk on or dismiss the sheet.
  const markPoint = useAction(async () => {
    const point = await getGpsPoint();
    if (!point) return;
    const name = await items.getNextName('point');
    setMarkedItem(await items.createItem({ kind: 'point', name, vertices: [createVertex(point)] }));
    device.vibrate('tap');
    setOpenSheet('markedPoint');
  });

  return (
    <>
      <RecorderMenu
        {...status}
        {...getSheetProps('menu')}
        onDraw={onDraw}
        onAverage={() => setOpenSheet('average')}
        onMarkPoint={markPoint.run}
      />
      <CoordinateSheet
        {...getSheetProps('coordinates')}
        title="Add point manually"
        submitLabel="Add point"
        reference={lastVertex && { position: lastVertex, label: 'the last point' }}
        onSubmit={(position, source) => recorder.addPoint(createManualPoint(position, source))}
      />
      <CornerAverageSheet {...getSheetProps('average')} onAccept={recorder.addPoint} />
      <PhotoSheet {...getSheetProps('photos')} recording={recording} />
      <NameSheet
        {...getSheetProps('rename')}
        title="Rename"
        name={recording.name}
        onRename={recorder.rename}
      />
      {markedItem && (
        <NameSheet
          {...getSheetProps('markedPoint')}
          title="Point marked"
          name={markedItem.name}
          onRename={(name) => items.updateItem(markedItem.id, { name })}
        />
      )}
    </>
  );
}
