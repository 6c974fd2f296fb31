import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Camera, CameraStatus, FlashMode, UiRotation } from 'src/types';
import type { FakeDisk } from './disk';
import { writeTemporaryFile } from './fileSystem';

interface FakeCameraState extends CameraStatus {
  /** The image that the preview shows. */
  previewUri: string | null;
  rotationDegrees: UiRotation;
}

export interface FakeCamera extends Camera {
  device: StoreApi<FakeCameraState>;
  /** Supplies the JPEG of the next photo. */
  readFrame: () => Promise<Uint8Array>;
  /** The flash mode of each photo taken. */
  flashModes: FlashMode[];
}

export function createFakeCamera(disk: FakeDisk): FakeCamera {
  const camera: FakeCamera = {
    device: createStore<FakeCameraState>(() => ({
      state: 'ready',
      hasFlash: true,
      previewUri: null,
      rotationDegrees: 0,
    })),
    readFrame: () =>
      Promise.reject(new Error('FakeCamera.readFrame is not set')),
    flashModes: [],
    async takePhoto(flashMode) {
      const { state } = camera.device.getState();
      if (state !== 'ready') {
        throw new Error(`The camera is not ready: state=${state}`);
      }
      camera.flashModes.push(flashMode);
      return writeTemporaryFile(disk, await camera.readFrame());
    },
  };
  return camera;
}
