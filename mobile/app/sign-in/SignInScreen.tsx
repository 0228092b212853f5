import type { SignedIn } from '@bluehour/core/api/accounts';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SignInChoices } from '@/components/sign-in/SignInChoices';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Wordmark } from '@/components/ui/Wordmark';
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
          <Wordmark />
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
});
