import {
  refreshPermissions,
  requestPermission,
} from 'src/operations/permissions';
import {
  launchWithDeviceState,
  suspendAndResumeApp,
} from '../support/deviceState';

it.each(['granted', 'approximate', 'denied'])(
  'stores the answer %s to the location prompt',
  async promptResult => {
    const context = await launchWithDeviceState({ permission: 'undetermined' });
    context.services.permissions.promptResults.location = promptResult;

    await requestPermission(context, 'location');

    expect(context.stores.permissions.getState().location).toBe(promptResult);
  },
);

it('reads a change made in the system settings on return to the app', async () => {
  const context = await launchWithDeviceState({ permission: 'denied' });
  context.services.permissions.statuses = {
    camera: 'denied',
    location: 'granted',
  };

  await suspendAndResumeApp(context);

  expect(context.stores.permissions.getState()).toEqual({
    camera: 'denied',
    location: 'granted',
  });
});

it('keeps the last statuses when the check fails', async () => {
  const context = await launchWithDeviceState();
  context.services.permissions.checkStatuses = () =>
    Promise.reject(new Error('No activity'));

  await refreshPermissions(context);

  expect(context.stores.permissions.getState()).toEqual({
    camera: 'granted',
    location: 'granted',
  });
});
