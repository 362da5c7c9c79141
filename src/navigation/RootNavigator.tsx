import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BackupScreen } from '../features/backup/BackupScreen';
import { BatchDetailsScreen } from '../features/capture/BatchDetailsScreen';
import { CaptureScreen } from '../features/capture/CaptureScreen';
import { CutoutReviewScreen } from '../features/capture/CutoutReviewScreen';
import { EditorScreen } from '../features/editor/EditorScreen';
import { ImportPreviewScreen } from '../features/exchange/ImportPreviewScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { StickerDetailScreen } from '../features/library/StickerDetailScreen';
import { PaywallScreen } from '../features/paywall/PaywallScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { LanguageScreen } from '../features/settings/LanguageScreen';
import { LicencesScreen } from '../features/settings/LicencesScreen';
import { WidgetSetupScreen } from '../features/widget/WidgetSetupScreen';
import { OverlayHost } from '../ui/OverlayHost';
import { ToastHost } from '../ui/toast';
import { useTheme } from '../ui/useTheme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { colors, colorScheme } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="StickerDetail" component={StickerDetailScreen} />
        {/* The edge swipe would compete with dragging a sticker. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="WidgetSetup" component={WidgetSetupScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        {/* These slide up like modals but are ordinary cards, so any screen can open above them. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
          <Stack.Screen name="CutoutReview" component={CutoutReviewScreen} />
          <Stack.Screen name="BatchDetails" component={BatchDetailsScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <ToastHost />
    </NavigationContainer>
  );
}
