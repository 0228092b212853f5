import type { NightTakings, Takings } from '@bluehour/core/api/orders';
import { countOf } from '@bluehour/core/count-of';
import { wallDay } from '@bluehour/core/wall-time';
import { type ReactNode, useState } from 'react';
import { WeekChart } from '@/components/staff/WeekChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RuledRow } from '@/components/ui/Facts';
import { IconCircle } from '@/components/ui/Icon';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { Pill } from '@/components/ui/Pill';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useMoney } from '@/contexts/currency';
import { useOwnProfile } from '@/hooks/profile';
import { useTakings } from '@/hooks/staff-orders';

type Span = keyof Takings['bestSellers'];

export function TakingsTab(): ReactNode {
  const { staffVenueName } = useOwnProfile();
  const takings = useTakings();
  const [span, setSpan] = useState<Span>('tonight');
  return (
    <Screen title="Takings" subtitle={staffVenueName} freshness={takings}>
      <UnderlineTabs
        labels={{ tonight: 'Tonight', week: 'Past week' }}
        value={span}
        onChange={setSpan}
      />
      <ScrollBody>
        {takings.data ? (
          <Figures takings={takings.data} span={span} />
        ) : (
          <NotLoaded query={takings} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function Figures({ takings, span }: { takings: Takings; span: Span }): ReactNode {
  const money = useMoney();
  const nights = span === 'week' ? takings.nights : takings.nights.slice(-1);
  const total = (field: Exclude<keyof NightTakings, 'night'>): number =>
    nights.reduce((sum, night) => sum + night[field], 0);
  const bestSellers = takings.bestSellers[span];

  return (
    <>
      <Card label="Totals" gap={16}>
        <Row gap={14}>
          <IconCircle name="cash" tone="green" size={52} />
          <Column fill>
            <AppText variant="detail">
              Net {span === 'week' ? 'since' : 'for'} {wallDay(nights[0]!.night)}
            </AppText>
            <AppText variant="display">{money(total('netMinor'))}</AppText>
            <AppText variant="detail">{countOf(total('orders'), 'order')}</AppText>
          </Column>
        </Row>
        <Hairline />
        <RuledRow>
          <Subtotal label="Sales" amountMinor={total('salesMinor')} />
          <Subtotal label="Tips" amountMinor={total('tipsMinor')} />
          <Subtotal label="Refunds" amountMinor={total('refundsMinor')} />
        </RuledRow>
      </Card>
      <Card title="Net by night">
        <WeekChart nights={takings.nights} />
      </Card>
      <Card title="Best sellers" label="Best sellers">
        {bestSellers.length === 0 && <AppText variant="detail">Nothing sold yet.</AppText>}
        {bestSellers.map(({ name, qty, salesMinor }) => (
          <Row key={name} gap={12}>
            <AppText color="heading" fill>
              {name}
            </AppText>
            <AppText variant="detail">{money(salesMinor)}</AppText>
            <Pill tone="blue" label={`${qty} sold`} />
          </Row>
        ))}
      </Card>
    </>
  );
}

function Subtotal({ label, amountMinor }: { label: string; amountMinor: number }): ReactNode {
  const money = useMoney();
  return (
    <>
      <AppText variant="label" centered>
        {money(amountMinor)}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </>
  );
}
