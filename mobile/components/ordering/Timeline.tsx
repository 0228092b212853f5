import type { Order } from '@bluehour/core/api/orders';
import { isOrderOpen, ORDER_STATUSES, type OrderStatus } from '@bluehour/core/order-status';
import { wallClock } from '@bluehour/core/wall-time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import type { ColorName } from '@/constants/palette';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { usePalette } from '@/hooks/theme';

const MARKS = {
  done: { fill: 'moneyFill', icon: 'checkmark' },
  current: { fill: 'primary', icon: 'ellipsis-horizontal' },
  cancelled: { fill: 'dangerFill', icon: 'close' },
  ahead: { fill: 'line', icon: null },
} satisfies Record<string, { fill: ColorName; icon: IconName | null }>;

function stageOf(step: OrderStatus, status: OrderStatus): keyof typeof MARKS {
  if (step === 'cancelled') return 'cancelled';
  if (step === status && isOrderOpen(status)) return 'current';
  return ORDER_STATUSES.indexOf(step) <= ORDER_STATUSES.indexOf(status) ? 'done' : 'ahead';
}

export function Timeline({ order: { status, events } }: { order: Order }): ReactNode {
  const colors = usePalette();
  const eventOf = (step: OrderStatus): Order['events'][number] | undefined =>
    events.find((event) => event.status === step);
  // A cancelled order shows only the steps that it reached.
  const steps = ORDER_STATUSES.filter((step) =>
    status === 'cancelled' ? step === status || eventOf(step) : step !== 'cancelled',
  );

  return (
    <View role="list" aria-label="Progress">
      {steps.map((step, index) => {
        const stage = stageOf(step, status);
        const { fill, icon } = MARKS[stage];
        const event = eventOf(step);
        return (
          <View key={step} role="listitem">
            {index > 0 && (
              <View
                style={[
                  styles.link,
                  { backgroundColor: stage === 'ahead' ? colors.line : colors.moneyFill },
                ]}
              />
            )}
            <Row gap={12}>
              <Column centered style={[styles.mark, { backgroundColor: colors[fill] }]}>
                {icon && <Icon name={icon} size={18} color="white" />}
              </Column>
              <AppText
                variant="strong"
                color={stage === 'ahead' ? 'muted' : 'heading'}
                style={styles.whole}
              >
                {STATUS_LOOKS[step].label}
              </AppText>
              <AppText variant="caption" fill numberOfLines={1}>
                {event?.byName && `by ${event.byName}`}
              </AppText>
              {event && <AppText variant="detail">{wallClock(event.at)}</AppText>}
            </Row>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 32, height: 32, borderRadius: 16 },
  link: { width: 2, height: 16, marginLeft: 15 },
  whole: { flexShrink: 0 },
});
