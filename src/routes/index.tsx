import { useMemo, useState, type ReactElement } from 'react';
import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { ThemeScope } from 'src/components/common';
import Camera from 'src/components/screens/Camera';
import Gallery from 'src/components/screens/Gallery';
import LogoEditor from 'src/components/screens/LogoEditor';
import Permissions from 'src/components/screens/Permissions';
import PhotoDetail from 'src/components/screens/PhotoDetail';
import PhotoPicker from 'src/components/screens/PhotoPicker';
import PhotoViewer from 'src/components/screens/PhotoViewer';
import ReportBuilder from 'src/components/screens/ReportBuilder';
import ReportPreview from 'src/components/screens/ReportPreview';
import Reports from 'src/components/screens/Reports';
import Settings from 'src/components/screens/Settings';
import { useAppContext } from 'src/hooks';
import { createNavigationTheme, DARK_COLORS, type PaperTheme } from 'src/theme';
import type { RootStackParamList } from 'src/types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const DARK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  statusBarStyle: 'light',
  contentStyle: { backgroundColor: DARK_COLORS.background },
};

function renderDarkScreen({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ThemeScope isDark>{children}</ThemeScope>;
}

export default function RootStack(): ReactElement {
  const { settings } = useAppContext().stores;
  const [isOnboarded] = useState(settings.get().onboarded);
  const paperTheme = useTheme<PaperTheme>();
  const navigationTheme = useMemo(
    () => createNavigationTheme(paperTheme),
    [paperTheme],
  );
  const screenOptions: NativeStackNavigationOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
    statusBarStyle: paperTheme.dark ? 'light' : 'dark',
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Camera' : 'Permissions'}
        screenOptions={screenOptions}
      >
        <Stack.Group
          screenOptions={DARK_SCREEN_OPTIONS}
          screenLayout={renderDarkScreen}
        >
          <Stack.Screen name="Camera" component={Camera} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewer}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
        </Stack.Group>
        <Stack.Screen name="Permissions" component={Permissions} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="LogoEditor" component={LogoEditor} />
        <Stack.Screen name="PhotoDetail" component={PhotoDetail} />
        <Stack.Screen name="Gallery" component={Gallery} />
        <Stack.Screen name="PhotoPicker" component={PhotoPicker} />
        <Stack.Screen name="ReportBuilder" component={ReportBuilder} />
        <Stack.Screen name="ReportPreview" component={ReportPreview} />
        <Stack.Screen name="Reports" component={Reports} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
