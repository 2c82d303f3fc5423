import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getCourse } from '../../core/guidance/course';
import type { LoadedItem, Vertex } from '../../core/items/model';
import { SplitLayout } from '../../ui/SplitLayout';
import { useServices } from '../servicesContext';
import { LocationBanner } from '../widgets/location/LocationBanner';
import { useLiveFix } from '../widgets/location/useLiveFix';
import { CoursePanel } from './CoursePanel';
import { GuideMap } from './GuideMap';
import { WaypointStepper } from './WaypointStepper';

interface GuideViewProps extends LoadedItem {
  initialTarget: Vertex;
  initialIndex: number;
}

export function GuideView({ item, vertices, initialTarget, initialIndex }: GuideViewProps) {
  const { device, guide } = useServices();
  const liveFix = useLiveFix();
  const { canUseGps, fix } = liveFix;
  const [vertexIndex, setVertexIndex] = useState(initialIndex);
  const target = vertices[vertexIndex] ?? initialTarget;

  // A phone's compass needs the location permission, so its watch starts once that is granted.
  useFocusEffect(
    useCallback(() => (canUseGps ? guide.watchHeading() : undefined), [guide, canUseGps]),
  );
  useFocusEffect(useCallback(() => guide.watchArrival(target), [guide, target]));
  // Fixes stop when the screen locks, and the arrival would go unnoticed.
  useFocusEffect(useCallback(() => device.keepScreenOn(), [device]));

  return (
    <SplitLayout
      maxPanelHeight="76%"
      map={<GuideMap item={item} vertices={vertices} target={target} liveFix={liveFix} />}
      footer={
        vertices.length > 1 && (
          <WaypointStepper
            kind={item.kind}
            vertices={vertices}
            initialIndex={initialIndex}
            vertexIndex={vertexIndex}
            onChange={setVertexIndex}
          />
        )
      }
    >
      <LocationBanner access={liveFix.access} />
      <CoursePanel course={fix && getCourse(fix, target)} staleAgeS={liveFix.staleAgeS} />
    </SplitLayout>
  );
}
