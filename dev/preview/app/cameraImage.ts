import type { FakeCamera } from '../../fakes/camera';
import { SAMPLE_SCENES } from '../../samples/scenes';
import type { PreviewSettings } from '../settings';
import { getBlobUrl } from './blobUrls';
import { readProjectFile } from './serverRequests';

type CameraImage = PreviewSettings['cameraImage'];

interface CameraFrame {
  jpegBytes: Uint8Array;
  isLandscape: boolean;
}

async function readImageBytes(
  image: CameraImage,
  photoCount: number,
): Promise<Uint8Array> {
  if (typeof image !== 'string') {
    return image;
  }
  const scene =
    image === 'allScenes'
      ? SAMPLE_SCENES[photoCount % SAMPLE_SCENES.length]
      : SAMPLE_SCENES.find(({ name }) => name === image);
  if (!scene) {
    throw new Error(`No such scene: cameraImage=${image}`);
  }
  return readProjectFile(scene.path);
}

async function encodeJpeg(bitmap: ImageBitmap): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

/** A JPEG stays unchanged, so that it keeps its EXIF orientation. Any other format is converted. */
async function loadFrame(
  image: CameraImage,
  photoCount: number,
): Promise<CameraFrame> {
  const bytes = new Uint8Array(await readImageBytes(image, photoCount));
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
  return {
    jpegBytes: isJpeg ? bytes : await encodeJpeg(bitmap),
    isLandscape: bitmap.width > bitmap.height,
  };
}

/** Makes `camera` show `image` in its preview and deliver it as each photo. */
export function setCameraImage(
  camera: FakeCamera,
  image: CameraImage,
  photoCount = 0,
): void {
  const frame = loadFrame(image, photoCount);

  async function readFrame(): Promise<Uint8Array> {
    if (image === 'allScenes') {
      setCameraImage(camera, image, photoCount + 1);
    }
    return (await frame).jpegBytes;
  }

  camera.readFrame = readFrame;
  frame.then(({ jpegBytes, isLandscape }) => {
    const isLatestImage = camera.readFrame === readFrame;
    if (isLatestImage) {
      camera.device.setState({
        previewUri: getBlobUrl(jpegBytes),
        rotationDegrees: isLandscape ? 90 : 0,
      });
    }
  });
}
