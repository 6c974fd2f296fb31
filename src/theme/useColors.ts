import { useTheme } from 'react-native-paper';
import type { Colors } from './colors';
import type { PaperTheme } from './libraryThemes';

export function useColors(): Colors {
  return useTheme<PaperTheme>().colors;
}
