import type { Order } from '@bluehour/core/api/orders';
import { ORDER_FLOW, type OrderStatus } from '@bluehour/core/order-status';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Pill, StatusPill } from '@/components/ui/Pill';
import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import type { ToneName } from '@/constants/palette';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { LATE_ORDER_MS, SLOW_ORDER_MS } from '@/constants/timings';
import { useToast } from '@/contexts/toasts';
import { useNow } from '@/hooks/now';
import { useOnline } from '@/hooks/online';
import { useAdvanceOrder } from '@/hooks/staff-orders';
import { useHasSettled } from '@/hooks/steady-queue';
import { themedStyles, usePalette } from '@/hooks/theme';
import { describeDuration } from '@/utils/wording';
import { LineToMake } from './LineToMake';

interface QueueCardProps {
  order: Order;
  gone: boolean;
  position: number;
  /** Cancel shrinks to an icon, so that the next step stays the largest target. */
  narrow: boolean;
  onTouch(): void;
  onOpen(orderId: string): void;
  onCancel(order: Order): void;
}

const STEP_LABELS: Partial<Record<OrderStatus, string>> = {
  accepted: 'Accept',
  preparing: 'Start preparing',
  served: 'Mark served',
};

function toneOfWait(waitedMs: number): ToneName {
  if (waitedMs >= LATE_ORDER_MS) return 'red';
  return waitedMs >= SLOW_ORDER_MS ? 'amber' : 'grey';
}

export function QueueCard({
  order,
  gone,
  position,
  narrow,
  onTouch,
  onOpen,
  onCancel,
}: QueueCardProps): ReactNode {
  const styles = useStyles();
  const { tones } = usePalette();
  const online = useOnline();
  const showToast = useToast();
  const advance = useAdvanceOrder(order.id);
  const waitedMs = useNow() - Date.parse(order.createdAt);
  const resting = !useHasSettled(`${position} ${order.status}`);
  const next = gone ? null : ORDER_FLOW[order.status].next;
  const cancel = { label: 'Cancel', disabled: !online, resting, onPress: () => onCancel(order) };

  function takeStep(status: OrderStatus): void {
    onTouch();
    // A toast, because an error inside the card would push the cards below it.
    advance.mutate(status, {
      onError: ({ message }) =>
        showToast({ tone: 'red', title: `${order.reference} was not moved`, body: message }),
    });
  }

  return (
    <Card
      label={`Order ${order.reference}`}
      gap={10}
      style={[styles.card, { borderLeftColor: tones[STATUS_LOOKS[order.status].tone].vivid }]}
    >
      <Column gap={4}>
        <Row>
          <AppText variant="display" fill>
            {order.tableLabel}{' '}
            <AppText variant="title" color="muted">
              {order.reference}
            </AppText>
          </AppText>
          <Pill
            tag
            icon="time-outline"
            tone={toneOfWait(waitedMs)}
            label={describeDuration(waitedMs)}
          />
        </Row>
        <Row>
          <AppText fill numberOfLines={1}>
            {order.guestName}
          </AppText>
          {order.lines.some(({ ageRestricted }) => ageRestricted) && (
            <Pill tone="grey" label="ID" icon="id-card-outline" />
          )}
          <StatusPill status={order.status} />
        </Row>
      </Column>
      <Hairline />
      <Column gap={6}>
        {order.lines.map((line) => (
          <LineToMake key={line.id} line={line} />
        ))}
      </Column>
      {order.note ? (
        <AppText variant="strong" color="amber" style={styles.note}>
          {order.note}
        </AppText>
      ) : null}
      <Row style={styles.actions}>
        {next ? (
          <>
            <IconButton
              icon="ellipsis-horizontal"
              ground="quiet"
              label="Receipt and refunds"
              onPress={() => onOpen(order.id)}
            />
            {narrow ? (
              <IconButton {...cancel} icon="close" ground="quiet" color="danger" />
            ) : (
              <Button {...cancel} variant="softDanger" compact />
            )}
            <Button
              label={STEP_LABELS[next] ?? next}
              variant={next === 'served' ? 'money' : 'primary'}
              compact
              fill
              disabled={!online}
              resting={resting}
              busy={advance.isPending}
              onPress={() => takeStep(next)}
            />
          </>
        ) : (
          <AppText variant="label" color="muted" centered fill>
            Moving to Finished
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 12, borderRadius: RADIUS.medium, borderLeftWidth: 5 },
  note: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: colors.tones.amber.fill,
  },
  // Tall enough for a label on two lines, so that no step changes the card's height.
  actions: { minHeight: TOUCH_TARGET + 10 },
}));
