import {
  refreshPermissions,
  requestPermission,
} from 'src/operations/permissions';
import { launchInField, leaveAndReturn } from '../support/fieldConditions';

it.each(['granted', 'approximate', 'denied'])(
  'stores the answer %s to the location prompt',
  async answer => {
    const context = await launchInField({ permission: 'undetermined' });
    context.services.permissions.promptResults.location = answer;

    await requestPermission(context, 'location');

    expect(context.stores.permissions.getState().location).toBe(answer);
  },
);

it('reads a change made in the system settings on return to the app', async () => {
  const context = await launchInField({ permission: 'denied' });
  context.services.permissions.statuses = {
    camera: 'denied',
    location: 'granted',
  };

  await leaveAndReturn(context);

  expect(context.stores.permissions.getState()).toEqual({
    camera: 'denied',
    location: 'granted',
  });
});

it('keeps the last statuses when the check fails', async () => {
  const context = await launchInField();
  context.services.permissions.checkStatuses = () =>
    Promise.reject(new Error('No activity'));

  await refreshPermissions(context);

  expect(context.stores.permissions.getState()).toEqual({
    camera: 'granted',
    location: 'granted',
  });
});
