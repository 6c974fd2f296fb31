import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashBoundary } from 'src/components/common';
import Launch from 'src/components/screens/Launch';
import { AppContextProvider, useAppLaunch } from 'src/hooks';
import type { AppContext } from 'src/operations/appContext';
import RootStack from 'src/routes';
import AppThemeProvider from 'src/routes/AppThemeProvider';
import ToastHost from 'src/routes/ToastHost';

interface AppProps {
  context: AppContext;
}

export default function App({ context }: AppProps): ReactElement {
  const isReady = useAppLaunch(context);

  return (
    <AppContextProvider value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppThemeProvider>
            <CrashBoundary logger={context.services.logger}>
              <ToastHost>{isReady ? <RootStack /> : <Launch />}</ToastHost>
            </CrashBoundary>
          </AppThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContextProvider>
  );
}
