import { useStore } from 'zustand';
import { requestPermission } from 'src/operations/permissions';
import type { PermissionName, PermissionStatuses } from 'src/types';
import { useAppContext } from './useAppContext';
import { useJob } from './useJob';
import { useToast } from './useToast';

interface PermissionControls {
  statuses: PermissionStatuses;
  requestAccess(name: PermissionName): void;
  openSettings(): void;
}

export function usePermissions(): PermissionControls {
  const context = useAppContext();
  const showToast = useToast();
  const job = useJob('changePermission');
  const statuses = useStore(context.stores.permissions);

  return {
    statuses,
    requestAccess: name =>
      job.run(async () => {
        await requestPermission(context, name);
        // After a refusal the system may show no prompt, which would make the button look broken.
        if (context.stores.permissions.getState()[name] === statuses[name]) {
          showToast(
            'Nothing changed. You can allow it in your phone’s settings.',
          );
        }
      }),
    openSettings: () =>
      job.run(() => context.services.permissions.openSettings()),
  };
}
