import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { type CameraProps, photoSize } from './camera.types';

const QUALITY = 0.7;

async function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

export function PhotoCamera({ ref, onUnavailable }: CameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const opening = openCamera().catch((error: Error) =>
      onUnavailable(error.name === 'NotAllowedError' ? 'denied' : 'missing'),
    );
    opening.then((stream) => {
      if (stream && video.current) video.current.srcObject = stream;
    });
    return () => {
      opening.then((stream) => {
        for (const track of stream?.getTracks() ?? []) track.stop();
      });
    };
  }, [onUnavailable]);

  useImperativeHandle(ref, () => ({
    async take() {
      const view = video.current as HTMLVideoElement;
      if (view.readyState < view.HAVE_CURRENT_DATA)
        await new Promise((ready) => view.addEventListener('loadeddata', ready));
      const [width, height] = photoSize(view.videoWidth, view.videoHeight);
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      canvas.getContext('2d')?.drawImage(view, 0, 0, width, height);
      return canvas.toDataURL('image/jpeg', QUALITY).replace(/^.*,/, '');
    },
  }));

  return <video ref={video} autoPlay muted playsInline style={{ width: '100%', height: '100%', objectFit: 'cover' }} />;
}
