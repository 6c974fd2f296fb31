import { screen } from '@testing-library/react-native';
import { SAMPLE_POSITION } from '../../../../dev/fakes/location';
import {
  advanceTime,
  renderApp,
  setForeground,
  tapControls,
} from '../../../support/renderApp';
import { createScreenContext } from '../../../support/screenContext';

let context;
let location;

beforeEach(async () => {
  context = await createScreenContext();
  location = context.services.location;
});

describe('the GPS badge', () => {
  it.each([
    ['GPS: Searching', null],
    ['GPS: Fixed ±4 m', SAMPLE_POSITION],
    ['GPS: Weak ±80 m', { ...SAMPLE_POSITION, accuracyM: 80 }],
  ])('reads "%s"', async (expectedName, position) => {
    location.position = position;

    await renderApp(context);

    expect(screen.getByRole('status')).toHaveAccessibleName(expectedName);
  });

  it.each([
    [30_000, 'GPS: Fixed ±4 m'],
    [31_000, 'GPS: Stale'],
  ])(
    'after %i ms without a signal reads "%s"',
    async (durationMs, expectedName) => {
      await renderApp(context);

      location.position = null;
      await advanceTime(context, durationMs);

      expect(screen.getByRole('status')).toHaveAccessibleName(expectedName);
    },
  );

  it('stays Fixed while the device is stationary for 60 s', async () => {
    await renderApp(context);

    await advanceTime(context, 60_000);

    expect(screen.getByRole('status')).toHaveAccessibleName('GPS: Fixed ±4 m');
  });

  it.each([3_600_000, -3_600_000])(
    'settles on Fixed when live fixes are %i ms off the device clock',
    async clockSkewMs => {
      location.clockSkewMs = clockSkewMs;
      await renderApp(context);

      await advanceTime(context, 1000);

      expect(screen.getByRole('status')).toHaveAccessibleName(
        'GPS: Fixed ±4 m',
      );
    },
  );
});

describe('the location warning', () => {
  it.each([
    ['denied', /Location is off/],
    ['approximate', /Location is approximate/],
  ])(
    'opens the system settings when the permission is %s',
    async (status, warningName) => {
      context.services.permissions.statuses.location = status;
      await renderApp(context);

      await tapControls(warningName);

      expect(context.services.permissions.openSettingsCount).toBe(1);
    },
  );

  it('closes once location is allowed from it', async () => {
    context.services.permissions.statuses.location = 'undetermined';
    await renderApp(context);

    await tapControls(/Allow location/);

    expect(screen.queryByText(/Location is off/)).toBeNull();
  });

  it('closes on return from the system settings where location was allowed', async () => {
    const { permissions } = context.services;
    permissions.statuses.location = 'denied';
    await renderApp(context);
    await setForeground(context, false);

    permissions.statuses.location = 'granted';
    await setForeground(context, true);

    expect(screen.queryByText(/Location is off/)).toBeNull();
  });

  it('shows while location is switched off for the phone', async () => {
    location.isEnabled = false;

    await renderApp(context);

    expect(screen.getByText(/^No location signal/)).toBeOnTheScreen();
  });

  it('closes after location is switched on again', async () => {
    location.isEnabled = false;
    await renderApp(context);

    location.isEnabled = true;
    await advanceTime(context, 15_000);

    expect(screen.queryByText(/^No location signal/)).toBeNull();
  });
});
