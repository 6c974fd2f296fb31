import { screen } from '@testing-library/react-native';
import {
  getControl,
  renderApp,
  setForeground,
  tapControls,
} from '../../../support/renderApp';
import { createScreenContext } from '../../../support/screenContext';

async function renderOnboarding(promptResults = {}, serviceChanges = {}) {
  const context = await createScreenContext(
    { onboarded: false },
    serviceChanges,
  );
  const { permissions } = context.services;
  permissions.statuses = { camera: 'undetermined', location: 'undetermined' };
  Object.assign(permissions.promptResults, promptResults);
  await renderApp(context);
  return context;
}

it.each([
  ['Allow camera', { camera: 'granted', location: 'undetermined' }],
  ['Allow location', { camera: 'undetermined', location: 'granted' }],
])('requests one permission on "%s"', async (buttonName, expectedStatuses) => {
  const { services } = await renderOnboarding();

  await tapControls(buttonName);

  expect(services.permissions.statuses).toEqual(expectedStatuses);
  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

it.each([
  ['camera', 'denied', 'Not allowed. You can’t take photos without it.'],
  [
    'location',
    'denied',
    'Not allowed. Photos won’t show where they were taken.',
  ],
  ['location', 'approximate', /^Approximate only/],
])('explains the effect when %s is %s', async (name, status, expectedText) => {
  await renderOnboarding({ [name]: status });

  await tapControls(`Allow ${name}`);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the system settings after a refusal', async () => {
  const { services } = await renderOnboarding({ camera: 'denied' });

  await tapControls('Allow camera', 'Open settings');

  expect(services.permissions.openSettingsCount).toBe(1);
});

it('says so when asking again shows no prompt', async () => {
  await renderOnboarding({ camera: 'denied' });

  await tapControls('Allow camera', 'Ask again for camera');

  expect(screen.getByText(/^Nothing changed/)).toBeOnTheScreen();
});

it('checks the permissions again on return to the app', async () => {
  const context = await renderOnboarding({ camera: 'denied' });
  await tapControls('Allow camera');

  await setForeground(context, false);
  context.services.permissions.statuses.camera = 'granted';
  await setForeground(context, true);

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

it.each([
  ['a geocoder', {}, /only the rounded coordinates are sent/],
  ['no geocoder', { geocoder: null }, /addresses are not set up in this build/],
])(
  'explains the network use of a build with %s',
  async (_build, serviceChanges, expectedText) => {
    await renderOnboarding({}, serviceChanges);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('continues through the profile to the Camera', async () => {
  await renderOnboarding();

  await tapControls('Allow camera', 'Add name and logo', 'Save');

  expect(getControl('Take photo')).toBeEnabled();
});

it('starts at the Camera on the next launch', async () => {
  const context = await renderOnboarding();
  await tapControls('Go to camera');

  screen.unmount();
  await renderApp(context);

  expect(getControl('Take photo')).toBeOnTheScreen();
});
