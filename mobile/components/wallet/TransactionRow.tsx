import type { WalletTransaction } from '@bluehour/core/api/wallet';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { StatusPill } from '@/components/ui/Pill';
import type { TextVariant } from '@/constants/typography';
import { useMoney } from '@/contexts/currency';
import { describeOwnTime } from '@/utils/wording';

export const TRANSACTION_NAMES: Record<WalletTransaction['type'], string> = {
  topup: 'Top-up',
  payment: 'Payment',
  refund: 'Refund',
  withdrawal: 'Withdrawal',
  adjustment: 'Adjustment',
};

/** Green only for money that has really come in. */
export function SignedAmount({
  transaction: { amountMinor, status },
  variant,
}: {
  transaction: WalletTransaction;
  variant: TextVariant;
}): ReactNode {
  const money = useMoney();
  const settledColor = amountMinor > 0 ? 'money' : 'heading';
  return (
    <AppText
      variant={variant}
      color={status === 'succeeded' ? settledColor : 'muted'}
      style={status === 'failed' && { textDecorationLine: 'line-through' }}
    >
      {amountMinor > 0 && '+'}
      {money(amountMinor)}
    </AppText>
  );
}

export function TransactionRow({
  transaction,
  onPress,
}: {
  transaction: WalletTransaction;
  onPress(): void;
}): ReactNode {
  const { type, status, amountMinor, venueName, createdAt } = transaction;
  const settledTone = amountMinor > 0 ? 'green' : 'red';
  return (
    <Card onPress={onPress} style={{ padding: 12 }}>
      <Row gap={12}>
        <IconCircle
          name={amountMinor > 0 ? 'arrow-down' : 'arrow-up'}
          tone={status === 'succeeded' ? settledTone : 'grey'}
        />
        <Column fill>
          <AppText variant="strong">{TRANSACTION_NAMES[type]}</AppText>
          {venueName && (
            <AppText variant="detail" color="body" numberOfLines={1}>
              {venueName}
            </AppText>
          )}
          <AppText variant="caption">{describeOwnTime(createdAt)}</AppText>
        </Column>
        <Column gap={4} style={{ alignItems: 'flex-end' }}>
          <SignedAmount transaction={transaction} variant="strong" />
          {type === 'topup' && <StatusPill status={status} />}
        </Column>
      </Row>
    </Card>
  );
}
