import type { PermissionName } from 'src/types';
import type { AppContext } from './appContext';

export async function refreshPermissions({
  services,
  stores,
}: AppContext): Promise<void> {
  try {
    stores.permissions.setState(await services.permissions.checkStatuses());
  } catch (error) {
    services.logger.logError(
      'checkStatuses failed; the last known statuses stay',
      error,
    );
  }
}

export async function requestPermission(
  context: AppContext,
  name: PermissionName,
): Promise<void> {
  await context.services.permissions.requestPermission(name);
  await refreshPermissions(context);
}
