import { type ReactNode, useState } from 'react';
import { EmailCodeSteps } from '@/components/sign-in/EmailCodeSteps';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useEmailChange } from '@/hooks/profile';

export function EmailSheet({
  currentEmail,
  onClose,
}: {
  currentEmail: string;
  onClose(): void;
}): ReactNode {
  const [changed, setChanged] = useState(false);
  const calls = useEmailChange(() => setChanged(true));
  return (
    <Sheet title="Your email" done={changed} onClose={onClose}>
      <EmailCodeSteps calls={calls} emailLabel="New email" finishLabel="Confirm">
        <AppText variant="caption" centered>
          You keep signing in with {currentEmail} until you have entered the code.
        </AppText>
      </EmailCodeSteps>
    </Sheet>
  );
}
