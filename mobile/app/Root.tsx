import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { PALETTES } from '@/constants/palette';
import { FONT_FILES } from '@/constants/typography';
import { type AppServices, ServicesContext } from '@/contexts/services';
import { SessionProvider } from '@/contexts/session';
import { ThemeContext } from '@/contexts/theme';
import { watchConnectivity } from '@/services/connectivity';
import { type DeviceAccount, rememberAccount, restoreAccount } from '@/services/device-account';
import { SignInScreen } from './sign-in/SignInScreen';
import { SignedInApp } from './SignedInApp';

void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: AppServices }): ReactNode {
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { page } = PALETTES[theme];
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  // Undefined until the device's storage has been read.
  const [account, setAccount] = useState<DeviceAccount | null>();
  const ready = (fontsLoaded || fontError !== null) && account !== undefined;

  useEffect(() => void restoreAccount().then(setAccount, () => setAccount(null)), []);
  useEffect(() => watchConnectivity(services.api), [services]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <SafeAreaView role="main" edges={['left', 'right']} style={{ flex: 1 }}>
          <ThemeContext value={theme}>
            <ServicesContext value={services}>
              {account ? (
                <SessionProvider
                  key={account.token}
                  account={account}
                  onEnded={() => setAccount(null)}
                >
                  <SignedInApp />
                </SessionProvider>
              ) : (
                <SignInScreen onSignedIn={(session) => rememberAccount(session).then(setAccount)} />
              )}
            </ServicesContext>
          </ThemeContext>
        </SafeAreaView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
