import type { Order, OrderLine } from '@bluehour/core/api/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SummaryLine } from '@/components/ui/Facts';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { useMoney } from '@/contexts/currency';
import { themedStyles } from '@/hooks/theme';
import { describeOptions } from '@/utils/wording';

interface ReceiptProps {
  order: Order;
  renderLineAction?(line: OrderLine): ReactNode;
}

export function Receipt({ order, renderLineAction }: ReceiptProps): ReactNode {
  const styles = useStyles();
  const money = useMoney();
  return (
    <Column gap={12}>
      {order.lines.map((line) => (
        <Row key={line.id} gap={12}>
          <Column fill>
            <Row top>
              <AppText variant="detail" color="heading">
                {line.qty} × {line.nameSnapshot}
              </AppText>
              <View style={styles.leader}>
                <View style={styles.dashes} />
              </View>
              <AppText variant="label" style={styles.price}>
                {money(line.unitPriceMinor * line.qty)}
              </AppText>
            </Row>
            {line.options.length > 0 && (
              <AppText variant="caption">{describeOptions(line.options)}</AppText>
            )}
            {order.refunds
              .filter(({ orderLineId }) => orderLineId === line.id)
              .map(({ qty, reason }, index) => (
                <AppText key={index} variant="caption" color="money">
                  {qty} refunded{reason && `: ${reason}`}
                </AppText>
              ))}
          </Column>
          {renderLineAction?.(line)}
        </Row>
      ))}
      {order.note ? (
        <AppText variant="detail" color="violet">
          “{order.note}”
        </AppText>
      ) : null}
      <Hairline />
      {order.tipMinor > 0 && <SummaryLine label="Tip" value={money(order.tipMinor)} />}
      <SummaryLine total label="Total" value={money(order.totalMinor)} color="accent" />
      {order.refundedMinor > 0 && (
        <SummaryLine label="Refunded to wallet" value={money(order.refundedMinor)} color="money" />
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  // iOS dashes only a whole border, so one edge of a dashed box is shown through a slit.
  leader: { flex: 1, minWidth: 12, height: 1, marginTop: 14, overflow: 'hidden' },
  dashes: { height: 3, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.strongLine },
  price: { flexShrink: 0 },
}));
