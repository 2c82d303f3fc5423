import type { GeoJSONSource, Map as LibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toLonLat } from '../../../core/map/features';
import { embedOverlays, type OverlayData } from '../../../core/map/mapStyle';
import type { MapViewProps } from '../../../ports/mapView';
import { forwardMapEvents } from './mapEvents';
import { createLibreMap } from './mapLibre';
import { WebAnnotation } from './WebAnnotation';

export { setUpMapLibre } from './mapLibre';

function useLibreMap(props: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    let newMap: LibreMap;
    try {
      newMap = createLibreMap(containerRef.current, getProps().initialCamera);
    } catch (error) {
      // Without WebGL the rest of the screen must keep working.
      console.warn('Map creation failed', error);
      getProps().onTileEvent('error');
      return;
    }
    forwardMapEvents(newMap, () => getProps());
    setMap(newMap);
    return () => newMap.remove();
  }, []);

  return { containerRef, map };
}

export function WebMapView(props: MapViewProps) {
  const { composedStyle, overlayData, annotations, cameraMove, retryCount } = props;
  const { containerRef, map } = useLibreMap(props);
  const drawnDataRef = useRef<Partial<OverlayData>>({});

  const drawOverlays = useEffectEvent(() => {
    for (const { id, sourceId } of composedStyle.overlays) {
      const source = map?.getSource<GeoJSONSource>(sourceId);
      if (!source || drawnDataRef.current[id] === overlayData[id]) continue;
      drawnDataRef.current[id] = overlayData[id];
      void source.setData(overlayData[id]);
    }
  });

  const applyStyle = useEffectEvent(() => {
    drawnDataRef.current = { ...overlayData };
    const style = embedOverlays(composedStyle, overlayData) as StyleSpecification;
    // MapLibre can only diff against a style that has finished parsing.
    const hasStyle = composedStyle.overlays.some(({ sourceId }) => map?.getSource(sourceId));
    map?.setStyle(style, { diff: hasStyle });
  });

  const reloadTiles = useEffectEvent(() => {
    for (const sourceId of Object.keys(composedStyle.style.sources)) {
      if (map?.getSource(sourceId)) map.refreshTiles(sourceId);
    }
  });

  useEffect(() => {
    // Data that changed while the style was loading had no source to go to.
    const subscription = map?.on('style.load', () => drawOverlays());
    return () => subscription?.unsubscribe();
  }, [map]);
  useEffect(() => applyStyle(), [map, composedStyle]);
  useEffect(() => drawOverlays(), [overlayData]);
  useEffect(() => reloadTiles(), [retryCount]);
  useEffect(() => {
    if (!cameraMove) return;
    const { center, zoom, durationMs } = cameraMove;
    map?.easeTo({ center: toLonLat(center), zoom, duration: durationMs });
  }, [map, cameraMove]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
      {map &&
        annotations.map((annotation) => (
          <WebAnnotation key={annotation.id} map={map} annotation={annotation} />
        ))}
    </div>
  );
}
