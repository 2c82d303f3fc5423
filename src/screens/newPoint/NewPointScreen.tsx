import { useMemo, useRef } from 'react';
import { ITEM_COLORS } from '../../core/items/colors';
import { MAX_NAME_LENGTH } from '../../core/items/model';
import type { MapShape } from '../../core/map/scene';
import { createManualPoint, type PlacedPoint } from '../../core/recording/placedPoint';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SplitLayout } from '../../ui/SplitLayout';
import { TextField } from '../../ui/TextField';
import { AccuracyPill } from '../widgets/location/AccuracyPill';
import { LocationBanner } from '../widgets/location/LocationBanner';
import { useLiveFix } from '../widgets/location/useLiveFix';
import { MapPanel } from '../widgets/map/MapPanel';
import type { MapPanelHandle } from '../widgets/map/mapPanelProps';
import { PhotoStrip } from '../widgets/photos/PhotoStrip';
import { usePhotoCapture } from '../widgets/photos/usePhotoCapture';
import { PositionPicker } from './PositionPicker';
import { usePointDraft } from './usePointDraft';

export function NewPointScreen() {
  const liveFix = useLiveFix();
  const mapRef = useRef<MapPanelHandle>(null);
  const draft = usePointDraft();
  const { point, photos } = draft;
  const capture = usePhotoCapture({ photoCount: photos.length, onPhotos: draft.addPhotos });
  const shapes = useMemo((): MapShape[] => {
    const vertices = point ? [{ ...point, part: 0 }] : [];
    return [{ id: 'point', kind: 'point', color: ITEM_COLORS[0].hex, vertices }];
  }, [point]);

  function pickPoint(pickedPoint: PlacedPoint) {
    draft.setPoint(pickedPoint);
    mapRef.current?.centerOn(pickedPoint);
  }

  return (
    <Screen title="New Point" isFullWidth>
      <SplitLayout
        maxPanelHeight="66%"
        map={
          <MapPanel
            ref={mapRef}
            shapes={shapes}
            userLocation={liveFix.fix}
            focus="user"
            onPress={({ position }) => draft.setPoint(createManualPoint(position, 'map'))}
          >
            <AccuracyPill {...liveFix} />
          </MapPanel>
        }
        footer={
          <Button
            variant="primary"
            label="Save"
            disabled={(!point && !liveFix.fix) || capture.isBusy}
            isBusy={draft.save.isBusy}
            onPress={() => draft.save.run()}
          />
        }
      >
        <LocationBanner access={liveFix.access} />
        <TextField
          label="Name"
          value={draft.name}
          placeholder={draft.defaultName}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={draft.setName}
        />
        <PositionPicker point={point} liveFix={liveFix} onPick={pickPoint} />
        <PhotoStrip
          photos={photos}
          onRemove={draft.removePhoto}
          onTakePhoto={() => capture.takePhoto(null)}
          onPickPhotos={() => capture.pickPhotos(null)}
        />
      </SplitLayout>
      {capture.modal}
    </Screen>
  );
}
