import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemUi } from 'src/types';

export function createSystemUi(): SystemUi {
  return {
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
    setTheme(theme) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    },
  };
}
