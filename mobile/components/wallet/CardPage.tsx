import { type ReactNode, useState } from 'react';
import { Alert, KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { themedStyles } from '@/hooks/theme';

export interface CardPageControl {
  /** A null address means that there is nothing to show after all. */
  open(address: Promise<string | null>): void;
  view: ReactNode;
}

export function useCardPage(): CardPageControl {
  const [url, setUrl] = useState<string | null>(null);
  return {
    open: (address) => void address.then(setUrl),
    view: url && <CardPage url={url} onClose={() => setUrl(null)} />,
  };
}

// iOS checks frames against this list too, and the default would refuse a form's inline ones.
const PAGE_ORIGINS = ['http://*', 'https://*', 'about:srcdoc'];

const isReturnAddress = (url: string): boolean =>
  /^[^?#]*\/wallet\/topups\/return([?#]|$)/.test(url);

function CardPage({ url, onClose }: { url: string; onClose(): void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [attempt, setAttempt] = useState(0);
  const reload = (): void => setAttempt(attempt + 1);

  // The system's alert: when two modals close at once, iOS leaves the lower one on the screen.
  function askToLeave(): void {
    Alert.alert(
      'Leave the card page?',
      'If you have already paid, the money will still reach your wallet.',
      [
        { text: 'Stay', style: 'cancel' },
        { text: 'Leave', style: 'destructive', onPress: onClose },
      ],
      { cancelable: true },
    );
  }

  // Any other address is allowed, since 3-D Secure visits the guest's bank.
  function allowUnlessFinished({ url: next }: { url: string }): boolean {
    if (isReturnAddress(next)) onClose();
    return !isReturnAddress(next);
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={askToLeave}
    >
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <Row gap={12} style={[styles.header, { marginTop: insets.top }]}>
          <IconButton
            icon="close"
            ground="quiet"
            label="Close the card page"
            onPress={askToLeave}
          />
          <AppText variant="title" heading={1}>
            Pay by card
          </AppText>
        </Row>
        <Hairline />
        <WebView
          key={attempt}
          source={{ uri: url }}
          containerStyle={{ marginBottom: insets.bottom }}
          originWhitelist={PAGE_ORIGINS}
          onShouldStartLoadWithRequest={allowUnlessFinished}
          // Android does not ask before following a redirect from a posted form.
          onNavigationStateChange={allowUnlessFinished}
          // The system may end the page's process while the guest is in their bank's app.
          onContentProcessDidTerminate={reload}
          onRenderProcessGone={reload}
          startInLoadingState
          renderLoading={() => (
            <Column centered style={[StyleSheet.absoluteFill, styles.page]}>
              <Spinner large />
            </Column>
          )}
          renderError={() => (
            <Column centered style={[StyleSheet.absoluteFill, styles.page]}>
              <StateMessage
                icon="alert-circle-outline"
                title="The card page did not load"
                hint="Check your connection."
                action={{ label: 'Try again', onPress: reload }}
              />
            </Column>
          )}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.surface },
  header: { paddingHorizontal: 16, paddingVertical: 8 },
}));
