import { fromByteArray } from 'base64-js';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { type CameraProps, photoSize } from './camera.types';

const QUALITY_PERCENT = 70;

export function PhotoCamera({ ref, onUnavailable }: CameraProps): ReactElement | null {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const output = usePhotoOutput({ targetResolution: CommonResolutions.VGA_4_3, containerFormat: 'jpeg' });

  useEffect(() => {
    if (!hasPermission) requestPermission().then((isGranted) => isGranted || onUnavailable('denied'));
  }, [hasPermission, requestPermission, onUnavailable]);

  useEffect(() => {
    if (!hasPermission) return;
    // The hook gives no device both while it loads and when there is none.
    getDefaultCameraDevice('back').then(
      (found) => found || onUnavailable('missing'),
      () => onUnavailable('missing'),
    );
  }, [hasPermission, onUnavailable]);

  useImperativeHandle(ref, () => ({
    async take() {
      // These hold native memory that the garbage collector does not count.
      const pictures: { dispose(): void }[] = [];
      try {
        const photo = await output.capturePhoto({}, {});
        pictures.push(photo);
        const image = await photo.toImageAsync();
        pictures.push(image);
        const small = await image.resizeAsync(...photoSize(image.width, image.height));
        pictures.push(small);
        const { buffer } = await small.toEncodedImageDataAsync('jpg', QUALITY_PERCENT);
        return fromByteArray(new Uint8Array(buffer));
      } finally {
        for (const picture of pictures) picture.dispose();
      }
    },
  }));

  if (!hasPermission || !device) return null;
  return (
    <Camera isActive device={device} outputs={[output]} onError={() => onUnavailable('missing')} style={{ flex: 1 }} />
  );
}
