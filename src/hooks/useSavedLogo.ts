import type { LogoImage } from 'src/types';
import { useDisplayUri } from './useDisplayUri';
import { useSettings } from './useRecords';

export function useSavedLogo(): LogoImage | null {
  const { logoUri, logoAspectRatio } = useSettings();
  const uri = useDisplayUri(logoUri);
  return uri === null || logoAspectRatio === null
    ? null
    : { uri, aspectRatio: logoAspectRatio };
}
