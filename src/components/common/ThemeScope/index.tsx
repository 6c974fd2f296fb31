import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { createPaperTheme } from 'src/theme';

interface ThemeScopeProps extends PropsWithChildren {
  isDark: boolean;
}

export default function ThemeScope({
  isDark,
  children,
}: ThemeScopeProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createPaperTheme(isDark, isMotionReduced),
    [isDark, isMotionReduced],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
