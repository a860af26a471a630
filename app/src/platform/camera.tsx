import { fromByteArray } from 'base64-js';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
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
    if (!hasPermission) requestPermission().then((isGranted) => isGranted || onUnavailable());
  }, [hasPermission, requestPermission, onUnavailable]);

  useImperativeHandle(ref, () => ({
    async take() {
      const photo = await output.capturePhoto({}, {});
      const image = await photo.toImageAsync();
      const small = await image.resizeAsync(...photoSize(image.width, image.height));
      const { buffer } = await small.toEncodedImageDataAsync('jpg', QUALITY_PERCENT);
      const jpeg = fromByteArray(new Uint8Array(buffer));
      // These hold native memory that the garbage collector does not count.
      for (const picture of [photo, image, small]) picture.dispose();
      return jpeg;
    },
  }));

  if (!hasPermission || !device) return null;
  return <Camera isActive device={device} outputs={[output]} onError={onUnavailable} style={{ flex: 1 }} />;
}
