import type { Slot } from '@bluehour/core/api/reservations';
import { wallClock, wallDay } from '@bluehour/core/wall-time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Choice } from '@/components/ui/Choice';
import { Grid } from '@/components/ui/Grid';

interface SlotGridProps {
  night: string;
  slots: Slot[];
  value: string | undefined;
  onChange(startsAt: string): void;
}

export function SlotGrid({ night, slots, value, onChange }: SlotGridProps): ReactNode {
  if (slots.length === 0)
    return <Banner tone="blue" title="No times left that night" body="Pick another night above." />;
  return (
    <Grid columns={3} role="radiogroup" aria-label="Time">
      {slots.map(({ startsAt, full }) => {
        const dateAfterMidnight = startsAt.startsWith(night) ? undefined : wallDay(startsAt);
        return (
          <Choice
            key={startsAt}
            shape="tile"
            label={wallClock(startsAt)}
            below={full ? 'Full' : dateAfterMidnight}
            disabled={full}
            chosen={startsAt === value}
            onPress={() => onChange(startsAt)}
          />
        );
      })}
    </Grid>
  );
}
