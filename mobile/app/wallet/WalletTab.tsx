import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TopUpSheet } from '@/components/wallet/TopUpSheet';
import { TransactionRow } from '@/components/wallet/TransactionRow';
import { TransactionSheet } from '@/components/wallet/TransactionSheet';
import { SLOW_POLL_MS } from '@/constants/timings';
import { useMoney } from '@/contexts/currency';
import { useOnline } from '@/hooks/online';
import { useBalance, useTransactions } from '@/hooks/wallet';

export function WalletTab(): ReactNode {
  const money = useMoney();
  const online = useOnline();
  const balance = useBalance(SLOW_POLL_MS);
  const history = useTransactions(SLOW_POLL_MS);
  const [toppingUp, setToppingUp] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = history.data?.items.find(({ id }) => id === openId);

  const header = (
    <>
      <Card gap={16} label="Balance">
        <Row gap={14}>
          <IconCircle name="wallet" tone="blue" size={52} />
          <Column fill aria-live="polite">
            <AppText variant="detail">Balance</AppText>
            {balance.data ? (
              <AppText variant="display">{money(balance.data.balanceMinor)}</AppText>
            ) : (
              <AppText variant="title" color="muted">
                {balance.isFetching ? 'Loading…' : 'Not known right now'}
              </AppText>
            )}
          </Column>
        </Row>
        <Button
          label="Top up"
          icon="add-circle-outline"
          disabled={!online}
          onPress={() => setToppingUp(true)}
        />
        {!online && (
          <AppText variant="detail" centered>
            Topping up needs a connection.
          </AppText>
        )}
      </Card>
      <AppText variant="title" heading={2}>
        History
      </AppText>
    </>
  );

  return (
    <Screen title="Wallet" freshness={balance}>
      <PagedList
        query={history}
        header={header}
        gap={8}
        renderItem={(transaction) => (
          <TransactionRow transaction={transaction} onPress={() => setOpenId(transaction.id)} />
        )}
        empty={{
          icon: 'receipt-outline',
          title: 'No transactions yet',
          hint: 'Top up once, then pay for every round in one tap.',
        }}
      />
      {toppingUp && <TopUpSheet onClose={() => setToppingUp(false)} />}
      {opened && <TransactionSheet transaction={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
