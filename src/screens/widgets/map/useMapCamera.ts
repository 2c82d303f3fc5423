import { useMemo, useRef, useState } from 'react';
import {
  getFocusCamera,
  isSameCamera,
  planCameraMove,
  WALKING_ZOOM,
  type CameraMove,
  type MapFocus,
} from '../../../core/map/camera';
import type { MapScene } from '../../../core/map/scene';
import {
  clampZoom,
  hasLeftViewport,
  type MapCamera,
  type ScreenSize,
} from '../../../core/map/viewport';

/** Tracks `focus` until the user takes over. */
export function useMapCamera(scene: MapScene, focus: MapFocus, size: ScreenSize) {
  const [isTracking, setIsTracking] = useState(true);
  const [followZoom, setFollowZoom] = useState(WALKING_ZOOM);
  const getTrackedCamera = () => getFocusCamera(scene, { focus, followZoom, size });
  const [initialCamera] = useState(getTrackedCamera);
  const [cameraMove, setCameraMove] = useState<CameraMove | null>(null);
  // The state lags behind a moving camera, so that a pan does not render at every frame.
  const [camera, setCamera] = useState(initialCamera);
  const liveCameraRef = useRef(initialCamera);
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);
  const isFollowing = isTracking && focus === 'user' && scene.userLocation !== null;

  const trackedCamera = useMemo(
    () => (isTracking ? getFocusCamera(scene, { focus, followZoom, size }) : null),
    [isTracking, scene, focus, followZoom, size],
  );
  if (trackedCamera && !isSameCamera(trackedCamera, cameraMove ?? initialCamera)) {
    setCameraMove(planCameraMove(viewport, trackedCamera));
  }

  function moveCamera(target: MapCamera): void {
    setIsTracking(false);
    setCameraMove(planCameraMove(viewport, target));
  }

  return {
    initialCamera,
    cameraMove,
    viewport,
    isFollowing,
    moveCamera,
    getLiveViewport: () => ({ ...liveCameraRef.current, ...size }),
    stopTracking: () => setIsTracking(false),

    resumeTracking: () => {
      setIsTracking(true);
      setCameraMove(planCameraMove(viewport, getTrackedCamera()));
    },

    changeZoom: (zoomDelta: number) => {
      const { center, zoom } = liveCameraRef.current;
      if (isFollowing) setFollowZoom(clampZoom(followZoom + zoomDelta));
      else moveCamera({ center, zoom: clampZoom(zoom + zoomDelta) });
    },

    handleCameraMove: (liveCamera: MapCamera) => {
      liveCameraRef.current = liveCamera;
      if (hasLeftViewport(liveCamera, viewport)) setCamera(liveCamera);
    },

    handleCameraIdle: (liveCamera: MapCamera) => {
      liveCameraRef.current = liveCamera;
      if (!isSameCamera(liveCamera, camera)) setCamera(liveCamera);
    },
  };
}
