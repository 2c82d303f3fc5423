import { useMemo } from 'react';
import type { LoadedItem, Vertex } from '../../core/items/model';
import type { MapMarker, MapShape } from '../../core/map/scene';
import { useColors } from '../../ui/theme';
import { AccuracyPill } from '../widgets/location/AccuracyPill';
import type { LiveFix } from '../widgets/location/useLiveFix';
import { MapPanel } from '../widgets/map/MapPanel';

interface GuideMapProps extends LoadedItem {
  target: Vertex;
  liveFix: LiveFix;
}

/** The Item, the user, and a dashed line from the user to the target. */
export function GuideMap({ item, vertices, target, liveFix }: GuideMapProps) {
  const courseColor = useColors().position;
  const { fix } = liveFix;

  const shapes = useMemo((): MapShape[] => {
    const itemShape = { id: item.id, kind: item.kind, color: item.color, vertices };
    if (!fix) return [itemShape];
    const ends = [fix, target].map(({ lat, lon }) => ({ lat, lon, part: 0 }));
    return [
      itemShape,
      { id: 'course', kind: 'path', color: courseColor, lineStyle: 'dashed', vertices: ends },
    ];
  }, [item, vertices, fix, target, courseColor]);
  const markers = useMemo(
    (): MapMarker[] => [{ id: 'target', kind: 'target', position: target }],
    [target],
  );

  return (
    <MapPanel shapes={shapes} markers={markers} userLocation={fix} focus="all">
      <AccuracyPill {...liveFix} />
    </MapPanel>
  );
}
