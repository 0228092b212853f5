import { type ReactElement, type ReactNode, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Footer } from '@/components/ui/Screen';
import { PendingTopUp } from '@/components/wallet/PendingTopUp';
import { TopUpSheet } from '@/components/wallet/TopUpSheet';
import { LIVE_POLL_MS } from '@/constants/timings';
import { useMoney } from '@/contexts/currency';
import { useOnline } from '@/hooks/online';
import type { Payment } from '@/hooks/payment';
import { useBalance } from '@/hooks/wallet';

interface PayBarProps {
  totalMinor: number;
  payment: Payment;
  linesChanged: boolean;
  /** What stops any payment here. It stays beside Pay, where it cannot scroll out of sight. */
  obstacle: ReactElement | false;
}

export function PayBar({ totalMinor, payment, linesChanged, obstacle }: PayBarProps): ReactNode {
  const money = useMoney();
  const online = useOnline();
  const wallet = useBalance(LIVE_POLL_MS).data;
  const [toppingUp, setToppingUp] = useState(false);
  const shortMinor = wallet ? totalMinor - wallet.balanceMinor : 0;
  const short = shortMinor > 0;
  const blocked = obstacle !== false || linesChanged;
  const outlook = short ? `${money(shortMinor)} short` : `${money(-shortMinor)} left after paying`;

  return (
    <Footer>
      {obstacle ||
        (linesChanged || payment.menuChanged ? (
          <Banner tone="amber" title="Menu changed, review cart" />
        ) : (
          payment.problem && <Banner tone="red" title={payment.problem} />
        ))}
      {short && <PendingTopUp />}
      <Row gap={10}>
        <Icon name="wallet" color="accent" />
        <Column fill aria-live="polite">
          <AppText variant="label">
            {wallet
              ? `Wallet balance ${money(wallet.balanceMinor)}`
              : 'Wallet balance not known yet'}
          </AppText>
          {wallet && online && (
            <AppText variant="detail" color={short ? 'danger' : 'muted'}>
              {outlook}
            </AppText>
          )}
          {!online && (
            <AppText variant="detail">Paying needs a connection. Your cart is kept.</AppText>
          )}
        </Column>
        {short && (
          <Button
            label="Top up"
            variant="tinted"
            compact
            disabled={!online}
            onPress={() => setToppingUp(true)}
          />
        )}
      </Row>
      <Button
        label={`Pay ${money(totalMinor)}`}
        disabled={blocked || short || !wallet || !online}
        onPress={payment.pay}
      />
      {toppingUp && <TopUpSheet shortMinor={shortMinor} onClose={() => setToppingUp(false)} />}
    </Footer>
  );
}
