import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import type { AppStateSource } from 'src/types';

// iOS is `inactive`, but still visible, under a system prompt.
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export function createAppState(): AppStateSource {
  return {
    isForeground: () => isForegroundStatus(AppState.currentState),
    subscribe(listener) {
      let isForeground = isForegroundStatus(AppState.currentState);
      const subscription = AppState.addEventListener('change', status => {
        if (isForegroundStatus(status) !== isForeground) {
          isForeground = isForegroundStatus(status);
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
