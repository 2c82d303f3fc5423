import { useCallback, useMemo, useRef, useState } from 'react';
import {
  followsUser,
  getFocusCamera,
  isSameCamera,
  planCameraMove,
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
  const [chosenZoom, setChosenZoom] = useState<number>();
  const [initialCamera] = useState(() => getFocusCamera(scene, { focus, size }));
  const [cameraMove, setCameraMove] = useState<CameraMove | null>(null);
  // The state lags behind a moving camera, so that a pan does not render at every frame.
  const [camera, setCamera] = useState(initialCamera);
  const liveCameraRef = useRef(initialCamera);
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);
  const isFollowing = isTracking && followsUser(focus) && scene.userLocation !== null;

  const trackedCamera = useMemo(
    () => (isTracking ? getFocusCamera(scene, { focus, size, chosenZoom }) : null),
    [isTracking, scene, focus, size, chosenZoom],
  );
  if (trackedCamera && !isSameCamera(trackedCamera, cameraMove ?? initialCamera)) {
    setCameraMove(planCameraMove(viewport, trackedCamera));
  }

  const moveCamera = useCallback(
    (target: MapCamera) => {
      setIsTracking(false);
      setCameraMove(planCameraMove({ ...liveCameraRef.current, ...size }, target));
    },
    [size],
  );

  const resumeTracking = useCallback(() => {
    // Recording where the user left the camera makes the next render plan the way back.
    setCameraMove({ ...liveCameraRef.current, durationMs: 0 });
    setChosenZoom(undefined);
    setIsTracking(true);
  }, []);

  const changeZoom = useCallback(
    (zoomDelta: number) => {
      const { center } = liveCameraRef.current;
      const zoom = clampZoom(liveCameraRef.current.zoom + zoomDelta);
      if (isFollowing) setChosenZoom(zoom);
      else moveCamera({ center, zoom });
    },
    [isFollowing, moveCamera],
  );

  return {
    initialCamera,
    cameraMove,
    viewport,
    isFollowing,
    moveCamera,
    resumeTracking,
    changeZoom,
    getLiveViewport: () => ({ ...liveCameraRef.current, ...size }),
    stopTracking: () => setIsTracking(false),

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
