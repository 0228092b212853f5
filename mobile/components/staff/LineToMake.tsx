import type { OrderLine } from '@bluehour/core/api/orders';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { describeOptions } from '@/utils/wording';

/** The quantity is what is left to make, after refunds. */
export function LineToMake({ line }: { line: OrderLine }): ReactNode {
  const left = line.qty - line.refundedQty;
  return (
    <Row top>
      <AppText variant="title" color={left ? 'accent' : 'muted'} style={styles.qty}>
        {left}×
      </AppText>
      <Column fill>
        <AppText
          variant="title"
          color={left ? 'heading' : 'muted'}
          style={left === 0 && styles.struck}
        >
          {line.nameSnapshot}
        </AppText>
        {line.options.length > 0 && <AppText>{describeOptions(line.options)}</AppText>}
        {line.refundedQty > 0 && (
          <AppText variant="detail">
            {line.refundedQty} of {line.qty} refunded
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  qty: { minWidth: 28, flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
