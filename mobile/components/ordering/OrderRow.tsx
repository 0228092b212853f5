import type { Order } from '@bluehour/core/api/orders';
import { wallDayAndClock } from '@bluehour/core/wall-time';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { StatusPill } from '@/components/ui/Pill';
import { useMoney } from '@/contexts/currency';
import { describeRound } from '@/utils/wording';

export function OrderRow({
  order,
  title,
  onPress,
}: {
  order: Order;
  title: string;
  onPress(): void;
}): ReactNode {
  const money = useMoney();
  return (
    <Card gap={6} onPress={onPress}>
      <Row>
        <AppText variant="strong" fill numberOfLines={1}>
          {order.reference} · {title}
        </AppText>
        <StatusPill status={order.status} />
      </Row>
      <AppText variant="detail" color="body" numberOfLines={2}>
        {describeRound(order.lines)}
      </AppText>
      <Row>
        <AppText variant="caption" fill>
          {wallDayAndClock(order.createdAt)}
          {order.refundedMinor > 0 && ` · ${money(order.refundedMinor)} refunded`}
        </AppText>
        <AppText variant="strong">{money(order.totalMinor)}</AppText>
      </Row>
    </Card>
  );
}
