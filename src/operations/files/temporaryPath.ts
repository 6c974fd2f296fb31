import type { AppContext } from '../appContext';

/** Never rejects, so the outcome of the job that used `path` stands. The next launch removes what is left. */
export function removeTemporaryPath(
  { services }: AppContext,
  path: string,
): Promise<void> {
  return services.fileSystem
    .removePath(path)
    .catch(error =>
      services.logger.logError(`removePath failed: path=${path}`, error),
    );
}
