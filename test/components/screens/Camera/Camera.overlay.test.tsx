import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SAMPLE_POSITION } from '../../../../dev/fakes/location';
import {
  createLogoPng,
  createPng,
  drawWordmark,
} from '../../../support/logoImages';
import { setLogo } from '../../../support/logos';
import {
  advanceTime,
  applyChange,
  renderApp,
  tapControls,
} from '../../../support/renderApp';
import { createScreenContext } from '../../../support/screenContext';
import {
  getOverlayLines,
  getStampedLines,
} from '../../../support/screenQueries';

let context;

function getStyle(testId) {
  return StyleSheet.flatten(screen.getByTestId(testId).props.style);
}

beforeEach(async () => {
  context = await createScreenContext({
    inspectorName: 'Inspector 7',
    companyName: 'Northspan',
  });
});

it('shows the lines that the shutter then stamps', async () => {
  const expectedLines = [
    '2027-01-08 14:03:22 -05:00',
    '40.712800, -74.006000 · ±4 m · Alt 31 m',
    '12 Example Street, Manhattan, New York 10007',
    'Inspector 7 · Northspan',
  ];
  await renderApp(context);

  const overlayLines = getOverlayLines();
  await tapControls('Take photo');

  expect(overlayLines).toEqual(expectedLines);
  expect(getStampedLines(context)).toEqual([expectedLines]);
});

it('shows "Address pending" while offline', async () => {
  context.services.connectivity.setConnected(false);

  await renderApp(context);

  expect(getOverlayLines()).toContain('Address pending');
});

it('ticks each second, also without a fix', async () => {
  context.services.location.position = null;
  await renderApp(context);

  await advanceTime(context, 1000);
  await advanceTime(context, 1000);

  expect(getOverlayLines()[0]).toBe('2027-01-08 14:03:24 -05:00');
});

it('does not render the camera view again on a tick or a new fix', async () => {
  const { CameraPreview } = context.services.views;
  await renderApp(context);
  CameraPreview.mockClear();

  context.services.location.position = { ...SAMPLE_POSITION, lat: 41 };
  await advanceTime(context, 1000);

  expect(getOverlayLines()[1]).toMatch(/^41\.000000/);
  expect(CameraPreview).not.toHaveBeenCalled();
});

it('sizes its text to 2.5% of the 3:4 frame’s height', async () => {
  await renderApp(context);

  expect(getStyle('live-stamp')).toMatchObject({ width: 390, height: 520 });
  expect(screen.getByText('Inspector 7 · Northspan')).toHaveStyle({
    fontSize: 13,
  });
});

it('turns with a phone that is held in landscape', async () => {
  await renderApp(context);

  await applyChange(() =>
    context.services.camera.device.setState({ rotationDegrees: 90 }),
  );

  expect(getStyle('live-stamp')).toMatchObject({
    width: 520,
    height: 390,
    transform: [{ rotate: '90deg' }],
  });
});

it.each([
  ['wide logo to 15% of the width', 400, 100, 58.5, 14.625],
  ['tall logo to 12% of the height', 100, 400, 15.6, 62.4],
])(
  'fits a %s, at the top right',
  async (_rule, width, height, expectedWidth, expectedHeight) => {
    await setLogo(
      context,
      await createPng(width, height, drawWordmark(0, 0, width, height)),
      'none',
    );

    await renderApp(context);

    expect(getStyle('stamp-logo')).toMatchObject({
      top: expect.closeTo(11.7),
      right: expect.closeTo(11.7),
      width: expect.closeTo(expectedWidth),
      height: expect.closeTo(expectedHeight),
    });
  },
);

it('has no logo when its switch is off', async () => {
  await setLogo(context, await createLogoPng());
  await renderApp(context);

  await tapControls('Settings', 'Logo', 'Save');

  expect(
    within(screen.getByTestId('live-stamp')).queryByTestId('stamp-logo'),
  ).toBeNull();
});
