import type { Order } from '@bluehour/core/api/orders';
import { OPEN_ORDER_STATUSES } from '@bluehour/core/order-status';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Choice } from '@/components/ui/Choice';
import { Grid } from '@/components/ui/Grid';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Toolbar } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { useSteadyQueue } from '@/hooks/steady-queue';
import { CancelOrderSheet } from './CancelOrderSheet';
import { QueueCard } from './QueueCard';

const COLUMNS_FROM_WIDTH = 740;
const ROOMY_COLUMNS_FROM_WIDTH = 960;

type Lane = (typeof OPEN_ORDER_STATUSES)[number] | 'all';

const RINGS = 'A bell rings for each new order.';
const EMPTY_LANES: Record<Lane, { title: string; hint: string }> = {
  all: { title: 'No open orders', hint: RINGS },
  placed: { title: 'Nothing to accept', hint: RINGS },
  accepted: { title: 'Nothing to start', hint: 'Accepted orders wait here.' },
  preparing: { title: 'Nothing to serve', hint: 'Orders being made wait here.' },
};

export function OrderQueue({
  orders,
  onOpen,
}: {
  orders: Order[];
  onOpen(orderId: string): void;
}): ReactNode {
  const { width } = useWindowDimensions();
  const inColumns = width >= COLUMNS_FROM_WIDTH;
  const { rows, hold } = useSteadyQueue(orders);
  const [filter, setFilter] = useState<Lane>('all');
  const [cancelling, setCancelling] = useState<Order>();
  const countIn = (lane: Lane): number =>
    rows.filter(({ order, gone }) => !gone && (lane === 'all' || order.status === lane)).length;

  function renderLane(lane: Lane): ReactNode {
    const laneRows = rows.filter((row) => lane === 'all' || row.lane === lane);
    return (
      <ScrollView
        key={lane}
        onTouchStart={hold}
        contentContainerStyle={inColumns ? styles.column : styles.list}
      >
        {laneRows.map((row, position) => (
          <QueueCard
            key={row.order.id}
            order={row.order}
            gone={row.gone}
            position={position}
            narrow={inColumns && width < ROOMY_COLUMNS_FROM_WIDTH}
            onTouch={hold}
            onOpen={onOpen}
            onCancel={setCancelling}
          />
        ))}
        {laneRows.length === 0 && <StateMessage icon="wine-outline" {...EMPTY_LANES[lane]} />}
      </ScrollView>
    );
  }

  return (
    <>
      {inColumns ? (
        <Row fill gap={0} style={styles.columns}>
          {OPEN_ORDER_STATUSES.map((status) => (
            <Column key={status} fill role="region" aria-label={STATUS_LOOKS[status].label}>
              <Row style={styles.columnHeading}>
                <AppText variant="title" heading={2}>
                  {STATUS_LOOKS[status].label}
                </AppText>
                <Pill tag tone={STATUS_LOOKS[status].tone} label={String(countIn(status))} />
              </Row>
              {renderLane(status)}
            </Column>
          ))}
        </Row>
      ) : (
        <>
          <Toolbar>
            <Grid columns={4} role="radiogroup" aria-label="Filter by status">
              {(['all', ...OPEN_ORDER_STATUSES] as const).map((lane) => (
                <Choice
                  key={lane}
                  shape="tile"
                  label={String(countIn(lane))}
                  below={lane === 'all' ? 'All' : STATUS_LOOKS[lane].label}
                  chosen={lane === filter}
                  onPress={() => setFilter(lane)}
                />
              ))}
            </Grid>
          </Toolbar>
          {renderLane(filter)}
        </>
      )}
      {cancelling && (
        <CancelOrderSheet order={cancelling} onClose={() => setCancelling(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, padding: 12 },
  columns: { alignItems: 'stretch', paddingHorizontal: 8 },
  column: { gap: 12, padding: 6, paddingBottom: 16 },
  columnHeading: { paddingHorizontal: 8, paddingTop: 12, paddingBottom: 6 },
});
