import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { ViewfinderProps } from '../../ports/camera';
import { renderJpeg } from './canvasJpeg';

/** High, because the image encoder compresses the capture a second time. */
const CAPTURE_QUALITY = 0.95;
const BACK_CAMERA: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 2048 }, height: { ideal: 1536 } },
};

export function stopStream(stream: MediaStream) {
  for (const track of stream.getTracks()) track.stop();
}

export function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    let activeStream: MediaStream | null = null;
    navigator.mediaDevices.getUserMedia(BACK_CAMERA).then(
      (stream) => {
        if (!isMounted || !videoRef.current) return stopStream(stream);
        activeStream = videoRef.current.srcObject = stream;
      },
      (error: Error) => reportError(error),
    );
    return () => {
      isMounted = false;
      if (activeStream) stopStream(activeStream);
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const video = videoRef.current;
      if (!video?.videoWidth) throw new Error('capturePhoto was called before onReady');
      const size = { width: video.videoWidth, height: video.videoHeight };
      return URL.createObjectURL(await renderJpeg(video, { ...size, quality: CAPTURE_QUALITY }));
    },
  }));

  return (
    <video
      ref={videoRef}
      aria-label="Camera preview"
      autoPlay
      muted
      playsInline
      onLoadedData={() => onReady()}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'contain',
      }}
    />
  );
}
