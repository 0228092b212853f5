import type { SignedIn } from '@bluehour/core/api/accounts';
import { QueryClientProvider } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '@/assets/images/mark.png';
import { SignInChoices } from '@/components/sign-in/SignInChoices';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { createQueryClient } from '@/services/account-cache';

export function SignInScreen({
  onSignedIn,
}: {
  onSignedIn(session: SignedIn): Promise<void>;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'bottom']} style={styles.screen}>
        <OfflineBanner />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <Column centered gap={8}>
            <Image source={mark} accessibilityLabel="" style={styles.mark} />
            <AppText variant="display" heading={1} style={styles.wordmark}>
              Bluehour
            </AppText>
            <AppText variant="detail" centered>
              Find a bar, book a table, order from your seat.
            </AppText>
          </Column>
          <QueryClientProvider client={queryClient}>
            <SignInChoices onSignedIn={onSignedIn} />
          </QueryClientProvider>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 32,
    padding: 20,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
  },
  mark: { width: 112, height: 112, marginBottom: 8 },
  wordmark: { textTransform: 'uppercase', letterSpacing: 2 },
});
