import { useCallback, useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Position } from '../../../core/geo/position';
import { fitCamera, getCloseUpCamera, isInClearView } from '../../../core/map/camera';
import { resolvePress } from '../../../core/map/handles';
import type { MapLabel } from '../../../core/map/labels';
import { composeStyle, hasOwnBackground } from '../../../core/map/mapStyle';
import type { MapScene } from '../../../core/map/scene';
import { getMetersPerPixel, type ScreenSize } from '../../../core/map/viewport';
import type { MapAnnotation, MapView } from '../../../ports/mapView';
import { layout } from '../../../ui/Stack';
import { useIsDark } from '../../../ui/theme';
import { Crosshair } from './Crosshair';
import { DragTarget } from './DragTarget';
import { MapCaptions } from './MapCaptions';
import { MapControls } from './MapControls';
import { MapLabelView } from './MapLabelView';
import type { MapPanelProps } from './mapPanelProps';
import { useBaseMap } from './useBaseMap';
import { useMapCamera } from './useMapCamera';
import { useMapDrawing } from './useMapDrawing';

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

interface SizedMapProps extends Omit<MapPanelProps, keyof MapScene> {
  scene: MapScene;
  size: ScreenSize;
  /** Null while the renderer's code loads. */
  MapView: MapView | null;
}

export function SizedMap({ ref, scene, size, MapView, ...props }: SizedMapProps) {
  const { focus = 'shapes', dragHandle, onViewportChange } = props;
  const scheme = useIsDark() ? 'dark' : 'light';
  const { viewport, changeZoom, ...camera } = useMapCamera(scene, focus, size);
  const { baseStyle, isUnavailable, retryLoading, ...baseMap } = useBaseMap(scheme, viewport);
  const [hasDrawn, setHasDrawn] = useState(false);
  const composedStyle = useMemo(
    () => composeStyle(baseStyle?.style ?? null, scheme),
    [baseStyle, scheme],
  );
  const { overlayData, handles, labels } = useMapDrawing(scene, viewport, {
    selection: dragHandle?.position ?? null,
    showsBackdrop: isUnavailable || !baseStyle || !hasOwnBackground(baseStyle.style),
  });

  useEffect(() => onViewportChange?.(viewport), [onViewportChange, viewport]);

  function pressAt(position: Position) {
    // The camera must not move while the user is placing points.
    camera.stopTracking();
    return resolvePress(position, handles, camera.getLiveViewport());
  }

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => camera.moveCamera(fitCamera(bounds, size)),
    centerOn: (position) => camera.moveCamera(getCloseUpCamera(position, viewport.zoom)),
    revealPosition(position) {
      if (!isInClearView(position, viewport))
        camera.moveCamera({ center: position, zoom: viewport.zoom });
    },
    getCenterPress: () => pressAt(camera.getLiveViewport().center),
  }));

  function getNotice(): string | null {
    if (isUnavailable) return 'Map unavailable';
    return baseMap.isOutsideArchive ? 'Outside the offline map' : null;
  }

  const handleZoom = useCallback(
    (zoomDelta: number) => {
      changeZoom(zoomDelta);
      retryLoading();
    },
    [changeZoom, retryLoading],
  );

  return (
    <View
      testID="map"
      aria-busy={!isUnavailable && (baseMap.isLoading || !hasDrawn)}
      style={layout.fill}
    >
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
            retryLoading();
          }}
          onCameraMove={camera.handleCameraMove}
          onCameraIdle={camera.handleCameraIdle}
          onPress={(position) => props.onPress?.(pressAt(position))}
          onReady={() => {
            setHasDrawn(true);
            props.onReady?.();
          }}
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
        mapHeightPx={size.heightPx}
        nextBaseMap={baseMap.nextBaseMap}
        focus={focus}
        isFollowing={camera.isFollowing}
        onBaseMapChange={baseMap.chooseBaseMap}
        onRecenter={camera.resumeTracking}
        onZoom={handleZoom}
      />
    </View>
  );
}
