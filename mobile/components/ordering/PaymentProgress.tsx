import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { useOnline } from '@/hooks/online';

export function PaymentProgress({ checking }: { checking: boolean }): ReactNode {
  const outlook = useOnline()
    ? 'We are asking whether your order arrived.'
    : 'We will know as soon as you are back online.';
  return (
    <Column fill centered gap={12} role="status" style={{ padding: 32 }}>
      <Spinner large />
      <AppText variant="title" centered>
        {checking ? 'Checking your payment' : 'Sending your order'}
      </AppText>
      {checking && (
        <AppText variant="detail" centered>
          {outlook} You will not be charged twice.
        </AppText>
      )}
    </Column>
  );
}
