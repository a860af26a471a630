import { render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { PhotoCamera } from '../src/platform/camera';
import type { CameraHandle } from '../src/platform/camera.types';

const { hardware } = jest.requireMock('react-native-vision-camera');

async function openCamera(
  toEncodedImageDataAsync: () => Promise<object>,
): Promise<{ camera: CameraHandle; dispose: jest.Mock; resizeAsync: jest.Mock }> {
  const dispose = jest.fn();
  const resizeAsync = jest.fn(async () => ({ dispose, toEncodedImageDataAsync }));
  const image = { width: 960, height: 1280, dispose, resizeAsync };
  Object.assign(hardware, { isAllowed: true, device: { id: 'rear' } });
  hardware.capturePhoto.mockResolvedValue({ dispose, toImageAsync: async () => image });
  const ref = createRef<CameraHandle>();
  await render(<PhotoCamera ref={ref} onUnavailable={jest.fn()} />);
  return { camera: ref.current as CameraHandle, dispose, resizeAsync };
}

test.each([
  ['denied', false],
  ['missing', true],
])('a camera that is %s says so', async (why, isAllowed) => {
  Object.assign(hardware, { isAllowed, device: undefined });
  const onUnavailable = jest.fn();
  await render(<PhotoCamera ref={null} onUnavailable={onUnavailable} />);
  await waitFor(() => expect(onUnavailable.mock.calls).toEqual([[why]]));
});

test('a photo is shrunk and given in base64', async () => {
  const { camera, resizeAsync } = await openCamera(async () => ({ buffer: Uint8Array.of(255, 216, 255).buffer }));
  expect(await camera.take()).toBe('/9j/');
  expect(resizeAsync).toHaveBeenCalledWith(360, 480);
});

test('a photo that fails still frees its pictures', async () => {
  const { camera, dispose } = await openCamera(() => Promise.reject(new Error('Out of memory')));
  await expect(camera.take()).rejects.toThrow('Out of memory');
  expect(dispose).toHaveBeenCalledTimes(3);
});
