import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ThemeScope } from 'src/components/common';
import { useAppContext, useSettings } from 'src/hooks';

export default function AppThemeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { systemUi } = useAppContext().services;
  const { theme } = useSettings();
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  useEffect(() => systemUi.setTheme(theme), [systemUi, theme]);

  // The theme is set inside PaperProvider, which would otherwise discard its Reduce Motion value.
  return (
    <PaperProvider>
      <ThemeScope isDark={isDark}>{children}</ThemeScope>
    </PaperProvider>
  );
}
