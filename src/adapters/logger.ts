import type { Logger } from 'src/types';

export function createLogger(): Logger {
  return {
    logError: (message, error) => console.error(message, error),
  };
}
