import { LIMITS } from '@bluehour/core/limits';
import type { LineChange } from '@bluehour/core/pricing';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Column, Row } from '@/components/ui/Layout';
import { Stepper } from '@/components/ui/Stepper';
import { useMoney } from '@/contexts/currency';
import { useCartEdits } from '@/hooks/cart';
import type { CartLine } from '@/types/visit';
import { describeOptions } from '@/utils/wording';

interface CartLineRowProps {
  venueId: string;
  line: CartLine;
  changed: LineChange | undefined;
}

export function CartLineRow({ venueId, line, changed }: CartLineRowProps): ReactNode {
  const money = useMoney();
  const cart = useCartEdits(venueId);
  const one = { ...line, qty: 1 };
  const remove = { label: 'Remove', onPress: () => cart.take(line) };

  return (
    <Column gap={8} role="group" aria-label={line.name}>
      <Row gap={12}>
        <Column fill>
          <AppText variant="strong">{line.name}</AppText>
          {line.options.length > 0 && (
            <AppText variant="detail">{describeOptions(line.options)}</AppText>
          )}
          <AppText variant="detail" color="body">
            {money(line.unitPriceMinor * line.qty)}
          </AppText>
        </Column>
        <Stepper
          noun={line.name}
          value={line.qty}
          min={0}
          max={LIMITS.lineQuantity}
          onStep={(step) => (step > 0 ? cart.add(one) : cart.take(one))}
        />
      </Row>
      {changed?.change === 'price' ? (
        <Banner
          tone="amber"
          title={`Now ${money(changed.unitPriceMinor)} each, was ${money(line.unitPriceMinor)}`}
          actions={[
            { label: 'Keep it', onPress: () => cart.reprice(line, changed.unitPriceMinor) },
            remove,
          ]}
        />
      ) : (
        changed && (
          <Banner
            tone="amber"
            title={
              changed.change === 'options'
                ? 'Its options have changed. Add it afresh from the menu.'
                : 'No longer available'
            }
            actions={[remove]}
          />
        )
      )}
    </Column>
  );
}
