import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as LibreMap,
  type CameraRef,
  type LngLat,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { memo, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { Position } from '../../../core/geo/position';
import { wrapLon } from '../../../core/geo/unwrap';
import { toLonLat } from '../../../core/map/features';
import { OVERLAY_MAX_ZOOM, type Overlay } from '../../../core/map/mapStyle';
import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '../../../core/map/viewport';
import type { MapViewProps } from '../../../ports/mapView';
import { NativeAnnotation } from './NativeAnnotation';
import { watchTileErrors } from './tileErrors';

function toPosition([lon, lat]: LngLat): Position {
  return { lat, lon: wrapLon(lon) };
}

function toCamera({ center, zoom }: ViewState): MapCamera {
  return { center: toPosition(center), zoom };
}

/** Memoised because GeoJSONSource serialises its data at each render. */
const OverlaySource = memo(function OverlaySource(props: {
  overlay: Overlay;
  data: FeatureCollection;
}) {
  const { sourceId, slotLayerId, layers } = props.overlay;
  return (
    <GeoJSONSource id={sourceId} data={props.data} maxzoom={OVERLAY_MAX_ZOOM}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={slotLayerId} />
      ))}
    </GeoJSONSource>
  );
});

/**
 * Holds a new style back until the previous one has loaded. Android drops the layers that are
 * still queued when the style changes.
 */
function useSequencedStyle(requestedJson: string) {
  const [current, setCurrent] = useState({ json: requestedJson, isLoaded: false });
  if (current.isLoaded && current.json !== requestedJson) {
    setCurrent({ json: requestedJson, isLoaded: false });
  }
  const markStyleLoaded = () => setCurrent(({ json }) => ({ json, isLoaded: true }));
  return { styleJson: current.json, markStyleLoaded };
}

export function NativeMapView(props: MapViewProps) {
  const { composedStyle, overlayData, annotations, cameraMove, onTileEvent } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialViewState] = useState(() => ({
    center: toLonLat(props.initialCamera.center),
    zoom: props.initialCamera.zoom,
  }));
  // Given an object, Map would serialise it at each render.
  const requestedJson = useMemo(() => JSON.stringify(composedStyle.style), [composedStyle]);
  const { styleJson, markStyleLoaded } = useSequencedStyle(requestedJson);
  const handlePress = (lngLat: LngLat) => props.onPress(toPosition(lngLat));

  // `retryCount` needs no handling: MapLibre Native requests failed tiles again by itself.
  const reportTileError = useEffectEvent(() => onTileEvent('error'));
  useEffect(() => watchTileErrors(() => reportTileError()), []);

  useEffect(() => {
    if (!isReady || !cameraMove) return;
    const { center, zoom, durationMs } = cameraMove;
    cameraRef.current?.easeTo({ center: toLonLat(center), zoom, duration: durationMs });
  }, [isReady, cameraMove]);

  return (
    <LibreMap
      mapStyle={styleJson}
      // A SurfaceView ignores the screen's transitions and clipping.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={(event) => handlePress(event.nativeEvent.lngLat)}
      onRegionWillChange={(event) => event.nativeEvent.userInteraction && props.onGestureStart()}
      onRegionIsChanging={(event) => props.onCameraMove(toCamera(event.nativeEvent))}
      onRegionDidChange={(event) => props.onCameraIdle(toCamera(event.nativeEvent))}
      onDidFinishRenderingFrame={() => onTileEvent('request')}
      onDidFinishRenderingFrameFully={() => onTileEvent('settle')}
      onDidFinishLoadingStyle={() => {
        markStyleLoaded();
        setIsReady(true);
        props.onReady();
      }}
      onDidFailLoadingMap={() => {
        markStyleLoaded();
        onTileEvent('error');
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {composedStyle.overlays.map((overlay) => (
        <OverlaySource key={overlay.id} overlay={overlay} data={overlayData[overlay.id]} />
      ))}
      {annotations.map((annotation) => (
        <NativeAnnotation key={annotation.id} annotation={annotation} onMapPress={handlePress} />
      ))}
    </LibreMap>
  );
}
