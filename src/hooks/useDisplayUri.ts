import { resolvePath } from 'src/operations/files/paths';
import type { LogoImage, RelativePath } from 'src/types';
import { useAppContext } from './useAppContext';
import { useSettings } from './useRecords';

export function useDisplayUri(
  path: RelativePath | null | undefined,
): string | null {
  const context = useAppContext();
  return path
    ? context.services.fileSystem.resolveDisplayUri(resolvePath(context, path))
    : null;
}

export function useSavedLogo(): LogoImage | null {
  const { logoUri, logoAspectRatio } = useSettings();
  const uri = useDisplayUri(logoUri);
  return uri === null || logoAspectRatio === null
    ? null
    : { uri, aspectRatio: logoAspectRatio };
}
