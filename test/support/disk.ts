import { resolvePath } from 'src/operations/files/paths';
import { readDiskFile } from '../../dev/fakes/disk';

export function readStoredFile(context, relativePath) {
  return readDiskFile(
    context.services.disk,
    resolvePath(context, relativePath),
  );
}

export function hasStoredFile(context, relativePath) {
  return context.services.disk.files.has(resolvePath(context, relativePath));
}

export function removeStoredFile(context, relativePath) {
  context.services.disk.files.delete(resolvePath(context, relativePath));
}

/** Returns the absolute path of every file, temporary ones included. */
export function listFilePaths(context) {
  return Array.from(context.services.disk.files.keys());
}

/** Fails each later change of `failingKind` whose path or key starts with `targetPrefix`. */
export function failDiskChanges(disk, failingKind, targetPrefix) {
  disk.beforeChange = ({ kind, target }) => {
    if (kind === failingKind && target.startsWith(targetPrefix)) {
      throw new Error('EIO');
    }
  };
}
