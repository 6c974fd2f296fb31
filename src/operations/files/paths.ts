import type { Photo, RelativePath } from 'src/types';
import type { AppContext } from '../appContext';

const FILE_EXTENSIONS = {
  originals: 'jpg',
  stamped: 'jpg',
  thumbnails: 'jpg',
  logos: 'png',
  reports: 'pdf',
};

const STORED_FILE_PATH_PATTERN = /^[a-z]+\/[\w-]+\.(jpg|png|pdf)$/;

/** Every version of a file gets a new name, so no write replaces a file and no image cache is stale. */
export async function allocateFilePath(
  context: AppContext,
  directory: keyof typeof FILE_EXTENSIONS,
): Promise<RelativePath> {
  await context.services.fileSystem.makeDirectory(
    resolvePath(context, directory),
  );
  return `${directory}/${context.services.createId()}.${
    FILE_EXTENSIONS[directory]
  }`;
}

export function resolvePath(context: AppContext, path: RelativePath): string {
  return `${context.services.fileSystem.documentDirectory}/${path}`;
}

/** Returns the absolute path, or null when `path` is null or its file is missing. */
export async function resolveExistingPath(
  context: AppContext,
  path: RelativePath | null,
): Promise<string | null> {
  if (path === null) {
    return null;
  }
  const absolutePath = resolvePath(context, path);
  return (await context.services.fileSystem.exists(absolutePath))
    ? absolutePath
    : null;
}

/** True when `path` has the form that `allocateFilePath` returns. */
export function isStoredFilePath(path: RelativePath): boolean {
  return STORED_FILE_PATH_PATTERN.test(path);
}

export function isLogoPath(path: RelativePath): boolean {
  return path.startsWith('logos/');
}

export function getPhotoPaths(photo: Photo): (RelativePath | null)[] {
  return [
    photo.originalUri,
    photo.stampedUri,
    photo.thumbnailUri,
    photo.logoUri,
  ];
}
