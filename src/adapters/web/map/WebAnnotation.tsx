import { Marker, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable } from 'react-native';
import type { MapAnnotation } from '../../../ports/mapView';

export function WebAnnotation({ map, annotation }: { map: LibreMap; annotation: MapAnnotation }) {
  const { position, offset, element, action } = annotation;
  const [marker] = useState(() => {
    const container = document.createElement('div');
    container.style.pointerEvents = 'none';
    return new Marker({ element: container });
  });

  useEffect(() => {
    marker.setLngLat([position.lon, position.lat]).setOffset([offset.x, offset.y]);
  }, [marker, position.lat, position.lon, offset.x, offset.y]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  const content = action ? (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={action.onPress}
      style={({ pressed }) => ({ pointerEvents: 'auto', opacity: pressed ? 0.65 : 1 })}
    >
      {element}
    </Pressable>
  ) : (
    element
  );
  return createPortal(content, marker.getElement());
}
