import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n, resolveLanguage } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { ServicesContext } from './services/useServices';
import { CollectionProvider } from './startup/CollectionProvider';
import { FONT_FILES } from './ui/typography';
import { ColorSchemeContext } from './ui/useTheme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [i18n] = useState(() => createI18n(resolveLanguage('system', getLocales())));
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <ColorSchemeContext value={colorScheme}>
                <CollectionProvider>
                  <RootNavigator />
                </CollectionProvider>
              </ColorSchemeContext>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
