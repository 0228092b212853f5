import { PortalProvider } from '@gorhom/portal';
import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type NavigationContainerRef,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Spinner } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { ToastHost } from '@/components/ui/ToastHost';
import { Wordmark } from '@/components/ui/Wordmark';
import { CardCheckoutHost } from '@/components/wallet/CardCheckoutHost';
import { CurrencyContext } from '@/contexts/currency';
import { LiveProvider } from '@/contexts/live';
import { useDeployment } from '@/hooks/deployment';
import { useNoticeBanners } from '@/hooks/notice-delivery';
import { useUnsettledPayments } from '@/hooks/payment';
import { useOwnProfile } from '@/hooks/profile';
import { usePushRegistration } from '@/hooks/push-registration';
import { usePalette, useThemeName } from '@/hooks/theme';
import type { RootStackParams } from '@/types/navigation';
import { RootNavigator } from './RootNavigator';

// Only so that a browser's Back button works. The path stays "/", so any static host can serve it.
const BROWSER_HISTORY: LinkingOptions<RootStackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: ({ routes }) => (routes.length > 1 ? `/?step=${routes.length - 1}` : '/'),
  getStateFromPath: () => undefined,
};

export function SignedInApp(): ReactNode {
  const deployment = useDeployment();
  const { staffVenueId } = useOwnProfile();
  const colors = usePalette();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<RootStackParams>();
  const [navigationReady, setNavigationReady] = useState(false);
  const [pushed, setPushed] = useState(false);

  if (!deployment.data) {
    return (
      <Column fill centered gap={24}>
        <Wordmark />
        <NotLoaded query={deployment}>
          <Spinner />
        </NotLoaded>
      </Column>
    );
  }
  const { currency: code, currencySymbol: symbol, currencyDigits: digits } = deployment.data;
  const theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.surface,
      border: colors.line,
    },
  };

  return (
    <CurrencyContext value={{ code, symbol, digits }}>
      <LiveProvider staffVenueId={staffVenueId}>
        <NavigationContainer
          ref={navigation}
          theme={theme}
          linking={BROWSER_HISTORY}
          documentTitle={{ enabled: false }}
          onReady={() => setNavigationReady(true)}
          onStateChange={(state) => setPushed(Boolean(state?.index))}
        >
          <ToastHost besideBack={pushed}>
            <CardCheckoutHost>
              <PortalProvider>
                <RootNavigator staffVenueId={staffVenueId} />
              </PortalProvider>
            </CardCheckoutHost>
            {navigationReady && <BackgroundWork navigation={navigation} />}
          </ToastHost>
        </NavigationContainer>
      </LiveProvider>
    </CurrencyContext>
  );
}

/** What goes on whichever screen is showing. */
function BackgroundWork({
  navigation,
}: {
  navigation: NavigationContainerRef<RootStackParams>;
}): null {
  useUnsettledPayments();
  usePushRegistration();
  // A banner would only cover the screen that already shows its news.
  useNoticeBanners(({ kind, id }) => {
    const route = navigation.getCurrentRoute();
    return kind === 'staff_order'
      ? route?.name === 'Queue'
      : route?.name === 'Order' && route.params.orderId === id;
  });
  return null;
}
