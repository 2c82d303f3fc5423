import { useEffect, useImperativeHandle, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Position } from '../../../core/geo/position';
import { fitCamera, getCloseUpCamera } from '../../../core/map/camera';
import { resolvePress } from '../../../core/map/handles';
import type { MapLabel } from '../../../core/map/labels';
import { composeStyle, hasOwnBackground } from '../../../core/map/mapStyle';
import type { MapMarker } from '../../../core/map/scene';
import { areBoundsOnScreen, getMetersPerPixel, type ScreenSize } from '../../../core/map/viewport';
import type { MapAnnotation } from '../../../ports/mapView';
import { layout } from '../../../ui/Stack';
import { useIsDark } from '../../../ui/theme';
import { useServices } from '../../servicesContext';
import { Crosshair } from './Crosshair';
import { DragTarget } from './DragTarget';
import { MapCaptions } from './MapCaptions';
import { MapControls } from './MapControls';
import { MapLabelView } from './MapLabelView';
import type { MapPanelProps } from './mapPanelProps';
import { useBaseMap } from './useBaseMap';
import { useMapCamera } from './useMapCamera';
import { useMapDrawing } from './useMapDrawing';

const NO_MARKERS: MapMarker[] = [];

function toAnnotation(
  { content, offset }: MapLabel,
  onMarkerPress: MapPanelProps['onMarkerPress'],
): MapAnnotation {
  const isPressable = onMarkerPress && (content.kind === 'name' || content.kind === 'photo');
  return {
    id: `${content.kind}:${content.id}`,
    position: content.position,
    offset,
    element: <MapLabelView content={content} />,
    action: isPressable
      ? { label: content.label, onPress: () => onMarkerPress(content) }
      : undefined,
  };
}

export function SizedMap({ ref, size, ...props }: MapPanelProps & { size: ScreenSize }) {
  const { shapes, markers = NO_MARKERS, userLocation = null, focus = 'shapes', dragHandle } = props;
  const MapView = useStore(useServices().map.state, (state) => state.MapView);
  const scheme = useIsDark() ? 'dark' : 'light';
  const scene = useMemo(() => ({ shapes, markers, userLocation }), [shapes, markers, userLocation]);
  const { viewport, ...camera } = useMapCamera(scene, focus, size);
  const { baseStyle, isUnavailable, coverage, ...baseMap } = useBaseMap(scheme);
  const composedStyle = useMemo(
    () => composeStyle(baseStyle?.style ?? null, scheme),
    [baseStyle, scheme],
  );
  const { overlayData, handles, labels } = useMapDrawing(scene, viewport, {
    selection: dragHandle?.position ?? null,
    showsBackdrop: isUnavailable || !baseStyle || !hasOwnBackground(baseStyle.style),
  });

  const { onViewportChange } = props;
  useEffect(() => onViewportChange?.(viewport), [onViewportChange, viewport]);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => camera.moveCamera(fitCamera(bounds, size)),
    centerOn: (position) => camera.moveCamera(getCloseUpCamera(position, viewport.zoom)),
    getCenterPress() {
      const liveViewport = camera.getLiveViewport();
      return resolvePress(liveViewport.center, handles, liveViewport);
    },
  }));

  function handlePress(position: Position) {
    if (!props.onPress) return;
    // The camera must not move under a finger that is placing points.
    camera.stopTracking();
    props.onPress(resolvePress(position, handles, camera.getLiveViewport()));
  }

  function getNotice(): string | null {
    if (isUnavailable) return 'Map unavailable';
    return coverage && !areBoundsOnScreen(coverage, viewport) ? 'Outside the offline map' : null;
  }

  return (
    <View testID="map" aria-busy={baseMap.isLoading} style={layout.fill}>
      {MapView && (
        <MapView
          composedStyle={composedStyle}
          overlayData={overlayData}
          annotations={labels.map((label) => toAnnotation(label, props.onMarkerPress))}
          initialCamera={camera.initialCamera}
          cameraMove={camera.cameraMove}
          retryCount={baseMap.tileRetryCount}
          onGestureStart={() => {
            camera.stopTracking();
            baseMap.retryLoading();
          }}
          onCameraMove={camera.handleCameraMove}
          onCameraIdle={camera.handleCameraIdle}
          onPress={handlePress}
          onTileEvent={baseMap.reportTileEvent}
        />
      )}
      {props.hasCrosshair && <Crosshair />}
      {dragHandle && (
        <DragTarget handle={dragHandle} viewport={viewport} onTouch={camera.stopTracking} />
      )}
      <MapCaptions
        metersPerPixel={getMetersPerPixel(viewport)}
        credit={baseStyle?.credit}
        notice={getNotice()}
      >
        {props.children}
      </MapCaptions>
      <MapControls
        nextBaseMap={baseMap.nextBaseMap}
        focus={focus}
        isFollowing={camera.isFollowing}
        onBaseMapChange={baseMap.showNextBaseMap}
        onRecenter={camera.resumeTracking}
        onZoom={(zoomDelta) => {
          camera.changeZoom(zoomDelta);
          baseMap.retryLoading();
        }}
      />
    </View>
  );
}
