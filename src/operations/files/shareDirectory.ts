import type { AppContext } from '../appContext';

function getShareRoot(context: AppContext): string {
  return `${context.services.fileSystem.cacheDirectory}/share`;
}

/** Creates a directory for copies with the names that recipients see. Android shares only from the cache. */
export async function createShareDirectory(
  context: AppContext,
): Promise<string> {
  const directory = `${getShareRoot(context)}/${context.services.createId()}`;
  await context.services.fileSystem.makeDirectory(directory);
  return directory;
}

/** Runs at launch, because a receiving app can read a copy long after the share sheet closes. */
export function removeShareDirectories(context: AppContext): Promise<void> {
  return context.services.fileSystem.removePath(getShareRoot(context));
}
