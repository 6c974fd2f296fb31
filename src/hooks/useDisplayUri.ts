import { resolvePath } from 'src/operations/files/paths';
import type { RelativePath } from 'src/types';
import { useAppContext } from './useAppContext';

export function useDisplayUri(
  path: RelativePath | null | undefined,
): string | null {
  const context = useAppContext();
  return path
    ? context.services.fileSystem.resolveDisplayUri(resolvePath(context, path))
    : null;
}
