import { act, render, screen } from '@testing-library/react-native';
import { createCamera } from 'src/adapters/camera';
import type { CameraPreviewProps } from 'src/types';
import { createDeferred } from '../support/deferred';
import { flushPromises, setPlatform } from './support';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { UHD_4_3: { width: 3024, height: 4032 } },
  VisionCamera: { createDeviceFactory: jest.fn() },
  usePhotoOutput: jest.fn(),
}));

const library = jest.requireMock('react-native-vision-camera');
const { createDeviceFactory } = library.VisionCamera;
const DEVICES = {
  back: { id: 'back-0', hasFlash: true },
  front: { id: 'front-1', hasFlash: false },
};
const START_EVENTS = ['onConfigured', 'onStarted'];
const photoOutput = {
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/1.jpg' })),
};
const logError = jest.fn();
const onStatusChange = jest.fn();
const onRotationChange = jest.fn();

async function renderPreview(initialProps: Partial<CameraPreviewProps> = {}) {
  const { camera, CameraPreview } = createCamera({ logError });
  const buildElement = (props: Partial<CameraPreviewProps>) => (
    <CameraPreview
      position="back"
      isActive
      onStatusChange={onStatusChange}
      onRotationChange={onRotationChange}
      {...props}
    />
  );
  async function updateProps(props: Partial<CameraPreviewProps>) {
    screen.rerender(buildElement(props));
    await act(flushPromises);
  }
  render(buildElement(initialProps));
  await act(flushPromises);
  return { camera, updateProps };
}

function getLibraryProps() {
  return library.Camera.mock.lastCall[0];
}

function emitEvents(eventNames: string[]) {
  eventNames.forEach(eventName => act(() => getLibraryProps()[eventName]()));
}

function getReportedStatus() {
  return onStatusChange.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  library.usePhotoOutput.mockReturnValue(photoOutput);
  createDeviceFactory.mockResolvedValue({
    getDefaultCamera: (position: 'back' | 'front') => DEVICES[position],
  });
});

describe('configuration', () => {
  it('captures 12 MP JPEG', async () => {
    await renderPreview();

    expect(library.usePhotoOutput).toHaveBeenCalledWith({
      containerFormat: 'jpeg',
      quality: 0.9,
      targetResolution: { width: 3024, height: 4032 },
      qualityPrioritization: 'balanced',
    });
  });

  it('shows the whole unmirrored frame with native gestures', async () => {
    await renderPreview({ position: 'front', isActive: false });

    expect(getLibraryProps()).toMatchObject({
      device: { id: 'front-1' },
      outputs: [photoOutput],
      isActive: false,
      orientationSource: 'device',
      mirrorMode: 'off',
      resizeMode: 'contain',
      implementationMode: 'compatible',
      enableNativeZoomGesture: true,
      enableNativeTapToFocusGesture: true,
    });
  });
});

describe.each([
  ['devices are loading', () => createDeferred().promise, 'starting'],
  [
    'there is no camera',
    async () => ({ getDefaultCamera: () => undefined }),
    'unavailable',
  ],
  [
    'the device lookup fails',
    () => Promise.reject(new Error('CameraX failed')),
    'error',
  ],
])('when %s', (_, createFactory, expectedState) => {
  beforeEach(() => {
    createDeviceFactory.mockImplementation(createFactory);
  });

  it(`reports ${expectedState}`, async () => {
    await renderPreview();

    expect(getReportedStatus()).toEqual({
      state: expectedState,
      hasFlash: false,
    });
  });

  it('does not mount the native view', async () => {
    await renderPreview();

    expect(library.Camera).not.toHaveBeenCalled();
  });
});

describe('status', () => {
  it.each([
    [['onConfigured'], 'starting'],
    [['onStarted'], 'starting'],
    [START_EVENTS, 'ready'],
    [[...START_EVENTS, 'onStopped'], 'starting'],
    [['onConfigured', 'onInterruptionStarted'], 'interrupted'],
    [[...START_EVENTS, 'onInterruptionStarted'], 'interrupted'],
    [
      [...START_EVENTS, 'onInterruptionStarted', 'onInterruptionEnded'],
      'ready',
    ],
    [[...START_EVENTS, 'onError'], 'error'],
    [[...START_EVENTS, 'onError', 'onStopped', 'onStarted'], 'ready'],
  ])('after %j is %s', async (eventNames, expected) => {
    await renderPreview();

    emitEvents(eventNames);

    expect(getReportedStatus().state).toBe(expected);
  });

  it.each([
    ['back', true],
    ['front', false],
  ] as const)(
    'of the %s camera has hasFlash %s',
    async (position, expected) => {
      await renderPreview({ position });

      expect(getReportedStatus().hasFlash).toBe(expected);
    },
  );

  it.each([{ isActive: false }, { position: 'front' } as const])(
    'returns to starting on the change %j',
    async props => {
      const { updateProps } = await renderPreview();
      emitEvents(START_EVENTS);

      await updateProps(props);

      expect(getReportedStatus().state).toBe('starting');
    },
  );

  it('is ready after reactivation when the end of an interruption was missed', async () => {
    const { updateProps } = await renderPreview();
    emitEvents([...START_EVENTS, 'onInterruptionStarted', 'onStopped']);
    await updateProps({ isActive: false });

    await updateProps({ isActive: true });
    emitEvents(['onStarted']);

    expect(getReportedStatus().state).toBe('ready');
  });

  it('is not reported again when only the listener changes', async () => {
    const { updateProps } = await renderPreview();
    const nextListener = jest.fn();

    await updateProps({ onStatusChange: nextListener });

    expect(nextListener).not.toHaveBeenCalled();
  });
});

it('logs a session error', async () => {
  await renderPreview();

  act(() => getLibraryProps().onError(new Error('Camera is disabled')));

  expect(logError).toHaveBeenCalledWith(
    'Camera session failed',
    new Error('Camera is disabled'),
  );
});

it.each([
  ['ios', 'upright', 0, 0],
  ['ios', 'turned anticlockwise', 90, 90],
  ['ios', 'upside down', 180, 180],
  ['ios', 'turned clockwise', -90, 270],
  ['android', 'upright', 0, 0],
  ['android', 'turned anticlockwise', -90, 90],
  ['android', 'upside down', 180, 180],
  ['android', 'turned clockwise', 90, 270],
])(
  "on an %s phone %s converts the library's rotation %i to %i",
  async (os, _, libraryDegrees, expected) => {
    setPlatform(os);
    await renderPreview();

    getLibraryProps().onUIRotationChanged(libraryDegrees);

    expect(onRotationChange).toHaveBeenCalledWith(expected);
  },
);

describe('takePhoto', () => {
  it('resolves with the path of the file', async () => {
    const { camera } = await renderPreview();
    emitEvents(START_EVENTS);

    expect(await camera.takePhoto('off')).toBe('/tmp/1.jpg');
  });

  it('passes the flash mode', async () => {
    const { camera } = await renderPreview();
    emitEvents(START_EVENTS);

    await camera.takePhoto('auto');

    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
      expect.objectContaining({ flashMode: 'auto' }),
      {},
    );
  });

  it('turns the flash off after a switch to a camera without one', async () => {
    const { camera, updateProps } = await renderPreview();
    await updateProps({ position: 'front' });
    emitEvents(START_EVENTS);

    await camera.takePhoto('on');

    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
      expect.objectContaining({ flashMode: 'off' }),
      {},
    );
  });

  it.each([
    ['ios', true],
    ['android', false],
  ])('on %s sets enableShutterSound to %s', async (os, enableShutterSound) => {
    setPlatform(os);
    const { camera } = await renderPreview();
    emitEvents(START_EVENTS);

    await camera.takePhoto('off');

    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
      expect.objectContaining({ enableShutterSound }),
      {},
    );
  });

  it('rejects during an interruption', async () => {
    const { camera } = await renderPreview();
    emitEvents([...START_EVENTS, 'onInterruptionStarted']);

    await expect(camera.takePhoto('off')).rejects.toThrow(
      'Camera state must be "ready", received "interrupted"',
    );
  });

  it('rejects after the preview unmounts', async () => {
    const { camera } = await renderPreview();
    emitEvents(START_EVENTS);

    screen.unmount();

    await expect(camera.takePhoto('off')).rejects.toThrow(
      'takePhoto requires a mounted CameraPreview',
    );
  });
});
