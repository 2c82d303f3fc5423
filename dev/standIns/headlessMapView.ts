import { useEffect } from 'react';
import type { MapViewProps } from '../../src/ports/mapView';

/** A MapView that draws nothing. Tests read its props, and call them to play the user's part. */
export function createHeadlessMapView() {
  let currentProps: MapViewProps | null = null;

  function HeadlessMapView(props: MapViewProps) {
    useEffect(() => {
      currentProps = props;
      return () => {
        if (currentProps === props) currentProps = null;
      };
    });
    return null;
  }

  /** `getProps` returns null while no map is mounted. */
  return Object.assign(HeadlessMapView, { getProps: () => currentProps });
}
