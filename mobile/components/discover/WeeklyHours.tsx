import { type DayHours, type OpeningHours, pairsOf, WEEKDAYS } from '@bluehour/core/opening-hours';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SummaryLine } from '@/components/ui/Facts';

const DAY_NAMES = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

function describeDay(hours: DayHours | undefined): string {
  const ranges = pairsOf(hours).map(([open, close]) =>
    open === '00:00' && /^(00|24):00$/.test(close) ? 'All day' : `${open} – ${close}`,
  );
  return ranges.join('\n') || 'Closed';
}

export function WeeklyHours({ hours }: { hours: OpeningHours }): ReactNode {
  return (
    <Card title="Opening hours" gap={10}>
      {Object.keys(hours).length === 0 ? (
        <AppText variant="detail">
          This venue has not listed its hours, so it takes no bookings here. You can still order at
          its tables.
        </AppText>
      ) : (
        WEEKDAYS.map((day) => (
          <SummaryLine key={day} label={DAY_NAMES[day]} value={describeDay(hours[day])} />
        ))
      )}
    </Card>
  );
}
