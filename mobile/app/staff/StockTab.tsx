import type { MenuItem, Ordering } from '@bluehour/core/api/menus';
import { type ReactNode, useState } from 'react';
import { MenuList } from '@/components/ordering/MenuList';
import { ReasonSheet } from '@/components/staff/ReasonSheet';
import { AppText } from '@/components/ui/AppText';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useMoney } from '@/contexts/currency';
import { useMenu } from '@/hooks/menus';
import { useOnline } from '@/hooks/online';
import { useOwnProfile } from '@/hooks/profile';
import { useSetAvailability, useSetOrdering } from '@/hooks/staff-menu';

const PAUSE_PRESETS = [
  'Back in 10 minutes',
  'Please order at the bar',
  'Last orders have been called',
];

export function StockTab(): ReactNode {
  const { staffVenueId, staffVenueName } = useOwnProfile();
  const menu = useMenu(staffVenueId ?? '');
  return (
    <Screen title="Menu" subtitle={staffVenueName} freshness={menu}>
      <MenuList
        query={menu}
        header={menu.data && <OrderingSwitch ordering={menu.data.ordering} />}
        renderItem={(item) => <StockRow key={item.id} item={item} />}
      />
    </Screen>
  );
}

function OrderingSwitch({ ordering: { paused, message } }: { ordering: Ordering }): ReactNode {
  const online = useOnline();
  const resume = useSetOrdering();
  const [pausing, setPausing] = useState(false);
  return (
    <Card>
      <Row gap={12}>
        <IconCircle name={paused ? 'pause' : 'checkmark'} tone={paused ? 'amber' : 'green'} />
        <Column fill aria-live="polite">
          <AppText variant="strong">{paused ? 'Ordering is paused' : 'Ordering is on'}</AppText>
          {message ? <AppText variant="detail">Guests see: {message}</AppText> : null}
        </Column>
        <Button
          label={paused ? 'Resume' : 'Pause'}
          variant={paused ? 'primary' : 'secondary'}
          compact
          disabled={!online}
          busy={resume.isPending}
          onPress={() => (paused ? resume.mutate({ paused: false }) : setPausing(true))}
        />
      </Row>
      <FailureBanner error={resume.error} />
      {pausing && <PauseSheet onClose={() => setPausing(false)} />}
    </Card>
  );
}

function PauseSheet({ onClose }: { onClose(): void }): ReactNode {
  const pause = useSetOrdering();
  return (
    <ReasonSheet
      title="Pause ordering"
      explanation="Guests can still read the menu, but cannot pay until you resume. Open orders carry on."
      presets={PAUSE_PRESETS}
      optional
      confirmLabel="Pause ordering"
      progress={pause}
      onConfirm={(message) => pause.mutate({ paused: true, message })}
      onClose={onClose}
    />
  );
}

function StockRow({ item }: { item: MenuItem }): ReactNode {
  const money = useMoney();
  const online = useOnline();
  const change = useSetAvailability();
  const label = item.available ? 'Mark sold out' : 'Back on sale';
  return (
    <Card label={item.name} style={{ padding: 12 }}>
      <Row gap={12}>
        <Column fill>
          <AppText variant="strong">{item.name}</AppText>
          {item.available ? (
            <AppText variant="detail">{money(item.priceMinor)}</AppText>
          ) : (
            <AppText variant="label" color="danger">
              Sold out
            </AppText>
          )}
        </Column>
        <Button
          label={label}
          spokenLabel={`${label}: ${item.name}`}
          variant={item.available ? 'secondary' : 'tinted'}
          compact
          disabled={!online}
          busy={change.isPending}
          onPress={() => change.mutate({ id: item.id, available: !item.available })}
        />
      </Row>
      <FailureBanner error={change.error} />
    </Card>
  );
}
