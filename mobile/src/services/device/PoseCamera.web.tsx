import { PICTURE_PIXELS } from '@fitness/domain/rules/poseTracking';
import type { Joint } from '@fitness/domain/rules/pushUps';
import { useEffect, useRef, type ReactElement } from 'react';

import type { PoseCameraProps } from './contracts';

/** Sends the worker one picture, fitted into a square, for each that it answers. Returns the way to stop. */
function watchPoses(video: HTMLVideoElement, { onPose, onError }: PoseCameraProps): () => void {
  const worker = new Worker('/app/pose/worker.js');
  const canvas = new OffscreenCanvas(PICTURE_PIXELS, PICTURE_PIXELS).getContext('2d', {
    willReadFrequently: true,
  });
  const sendNext = (): void =>
    void video.requestVideoFrameCallback(() => {
      const scale = PICTURE_PIXELS / Math.max(video.videoWidth, video.videoHeight);
      const [width, height] = [video.videoWidth * scale, video.videoHeight * scale];
      canvas?.drawImage(video, (PICTURE_PIXELS - width) / 2, (PICTURE_PIXELS - height) / 2, width, height);
      worker.postMessage(canvas?.getImageData(0, 0, PICTURE_PIXELS, PICTURE_PIXELS).data);
    });
  worker.onerror = ({ message }) => onError(new Error(message));
  worker.onmessage = ({ data: points }: MessageEvent<Joint[] | null>) => {
    onPose({ t: Date.now(), points });
    sendNext();
  };

  const camera = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user' } });
  camera.then((stream) => (video.srcObject = stream)).then(sendNext, onError);
  return () => {
    worker.terminate();
    camera.then((stream) => stream.getTracks().forEach((track) => track.stop())).catch(() => undefined);
  };
}

export function PoseCamera({ onPose, onError }: PoseCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(
    () => (video.current ? watchPoses(video.current, { onPose, onError }) : undefined),
    [onPose, onError],
  );
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
