import type { SignedIn } from '@bluehour/core/api/accounts';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { useDeployment } from '@/hooks/deployment';
import { useOnline } from '@/hooks/online';
import { useSignInFlow } from '@/hooks/sign-in';
import { EmailCodeSteps } from './EmailCodeSteps';

const PROVIDER_ICONS: Record<string, IconName> = { google: 'logo-google', apple: 'logo-apple' };

export function SignInChoices({
  onSignedIn,
}: {
  onSignedIn(session: SignedIn): Promise<void>;
}): ReactNode {
  const online = useOnline();
  const providers = useDeployment().data?.socialProviders ?? [];
  const { email, social } = useSignInFlow(onSignedIn);

  if (social.data?.status === 'email_needed') {
    const provider = providers.find(({ id }) => id === social.variables);
    return (
      <Column gap={16}>
        <Banner
          tone="blue"
          title="Confirm your email first"
          body={`We do this once, to link ${provider?.name} to the right account.`}
        />
        <EmailCodeSteps
          calls={email}
          suggestedEmail={social.data.email ?? ''}
          finishLabel="Sign in"
        >
          <Button label="Sign in another way" variant="link" compact onPress={social.reset} />
        </EmailCodeSteps>
      </Column>
    );
  }

  return (
    <EmailCodeSteps calls={email} finishLabel="Sign in">
      {providers.length > 0 && (
        <AppText variant="detail" centered>
          or
        </AppText>
      )}
      <FailureBanner error={social.error} />
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          label={`Continue with ${name}`}
          icon={PROVIDER_ICONS[id] ?? 'log-in-outline'}
          variant="secondary"
          busy={social.isPending && social.variables === id}
          resting={social.isPending}
          disabled={!online}
          onPress={() => social.mutate(id)}
        />
      ))}
    </EmailCodeSteps>
  );
}
