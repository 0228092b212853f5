import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Choice } from '@/components/ui/Choice';
import { Grid } from '@/components/ui/Grid';
import { Column } from '@/components/ui/Layout';
import { useMoney } from '@/contexts/currency';
import type { Visit } from '@/types/visit';
import { tipOf } from '@/utils/cart-lines';

const TIP_PERCENTS = [0, 5, 10, 15];

export function TipPicker({
  visit,
  onChange,
}: {
  visit: Visit;
  onChange(tipPercent: number): void;
}): ReactNode {
  const money = useMoney();
  return (
    <Column gap={8}>
      <AppText variant="label" color="body">
        Tip (optional)
      </AppText>
      <Grid columns={TIP_PERCENTS.length} role="radiogroup" aria-label="Tip">
        {TIP_PERCENTS.map((tipPercent) => (
          <Choice
            key={tipPercent}
            shape="tile"
            label={tipPercent ? `${tipPercent}%` : 'No tip'}
            below={tipPercent ? money(tipOf({ ...visit, tipPercent })) : undefined}
            chosen={tipPercent === visit.tipPercent}
            onPress={() => onChange(tipPercent)}
          />
        ))}
      </Grid>
    </Column>
  );
}
