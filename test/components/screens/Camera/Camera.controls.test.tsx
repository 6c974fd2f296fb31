import { screen } from '@testing-library/react-native';
import { pauseNextCall } from '../../../support/pausedCalls';
import {
  applyChange,
  doubleTapControl,
  getControl,
  queryControl,
  queryHeading,
  renderApp,
  setForeground,
  tapControls,
} from '../../../support/renderApp';
import { createScreenContext } from '../../../support/screenContext';

let context;
let camera;

beforeEach(async () => {
  context = await createScreenContext();
  camera = context.services.camera;
});

describe('the shutter', () => {
  it('takes one photo on a double tap', async () => {
    await renderApp(context);

    await doubleTapControl('Take photo');

    expect(context.stores.photos.getAll()).toHaveLength(1);
  });

  it('shows that the photo is being saved', async () => {
    await renderApp(context);
    pauseNextCall(camera, 'readFrame');

    await tapControls('Take photo');

    expect(screen.getByText('Saving photo…')).toBeOnTheScreen();
  });

  it('is disabled while the photo is saved', async () => {
    await renderApp(context);
    pauseNextCall(camera, 'readFrame');

    await tapControls('Take photo');

    expect(getControl('Take photo')).toBeDisabled();
  });

  it('reports a full disk', async () => {
    await renderApp(context);
    context.services.disk.freeBytes = 0;

    await tapControls('Take photo');

    expect(
      screen.getByText('Not enough storage; photo not saved'),
    ).toBeOnTheScreen();
  });

  it('clears the storage error once a photo is saved', async () => {
    await renderApp(context);
    context.services.disk.freeBytes = 0;
    await tapControls('Take photo');

    context.services.disk.freeBytes = 1_000_000_000;
    await tapControls('Take photo', 'Next photo');

    expect(screen.queryByText(/Not enough storage/)).toBeNull();
  });

  it.each([
    [[], 'auto'],
    [['Flash: auto'], 'on'],
    [['Flash: auto', 'Flash: on'], 'off'],
    [['Flash: auto', 'Switch to front camera'], 'off'],
  ])(
    'after the taps %j fires with the flash %s',
    async (taps, expectedMode) => {
      await renderApp(context);

      await tapControls(...taps, 'Take photo');

      expect(camera.flashModes).toEqual([expectedMode]);
    },
  );
});

it('has no flash button on a camera without a flash', async () => {
  camera.device.setState({ hasFlash: false });

  await renderApp(context);

  expect(queryControl(/^Flash/)).toBeNull();
});

it.each([
  [['Switch to front camera'], 'front-camera-running'],
  [['Switch to front camera', 'Switch to back camera'], 'back-camera-running'],
  [['Gallery'], 'camera-stopped'],
  [['Gallery', 'Back'], 'back-camera-running'],
])('after the taps %j has the state %s', async (taps, expectedState) => {
  await renderApp(context);

  await tapControls(...taps);

  expect(
    screen.getByTestId(expectedState, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('stops the camera in the background', async () => {
  await renderApp(context);

  await setForeground(context, false);

  expect(screen.getByTestId('camera-stopped')).toBeOnTheScreen();
});

it.each([
  ['unavailable', 'No camera found'],
  ['interrupted', 'The camera is paused'],
  ['error', 'The camera stopped'],
])(
  'explains why the shutter is disabled in the state %s',
  async (state, expectedTitle) => {
    await renderApp(context);

    await applyChange(() => camera.device.setState({ state }));

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
    expect(getControl('Take photo')).toBeDisabled();
  },
);

describe('without the camera permission', () => {
  async function openCamera(status) {
    context.services.permissions.statuses.camera = status;
    await renderApp(context);
  }

  it('shows an explanation instead of the preview', async () => {
    await openCamera('denied');

    expect(queryHeading('Camera access is off')).toBeOnTheScreen();
    expect(context.services.views.CameraPreview).not.toHaveBeenCalled();
  });

  it('opens the system settings', async () => {
    await openCamera('denied');

    await tapControls('Open settings');

    expect(context.services.permissions.openSettingsCount).toBe(1);
  });

  it('enables the shutter once the camera is allowed', async () => {
    await openCamera('undetermined');

    await tapControls('Allow camera');

    expect(getControl('Take photo')).toBeEnabled();
  });
});
