import { type Currency, parseMoney, toDecimalText, toMinor } from '@bluehour/core/money';
import { topUpProblem, topUpRange } from '@bluehour/core/top-up';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Grid } from '@/components/ui/Grid';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';
import { useCardCheckout } from '@/contexts/card-checkout';
import { useCurrency, useMoney } from '@/contexts/currency';
import { useOnline } from '@/hooks/online';
import { useStartTopUp } from '@/hooks/wallet';

const PRESETS = [10, 20, 50, 100];
const USUAL = 20;

function amountProblem(text: string, currency: Currency): string | null {
  const amountMinor = parseMoney(text, currency);
  return amountMinor === null
    ? `Enter an amount such as ${toDecimalText(toMinor(USUAL, currency), currency)}`
    : topUpProblem(amountMinor, currency);
}

function suggestedAmount(shortMinor: number | undefined, currency: Currency): number {
  const { minMinor, maxMinor } = topUpRange(currency);
  return shortMinor === undefined
    ? toMinor(USUAL, currency)
    : Math.min(maxMinor, Math.max(minMinor, shortMinor));
}

interface TopUpSheetProps {
  /** What a cart lacks, when the top-up is for one. */
  shortMinor?: number;
  onClose(): void;
}

export function TopUpSheet({ shortMinor, onClose }: TopUpSheetProps): ReactNode {
  const currency = useCurrency();
  const money = useMoney();
  const online = useOnline();
  const openCheckout = useCardCheckout();
  const start = useStartTopUp();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { amount: toDecimalText(suggestedAmount(shortMinor, currency), currency) },
  });
  const amountMinor = parseMoney(useWatch({ control, name: 'amount' }), currency);
  const submit = handleSubmit(
    () => start.isPending || openCheckout(start.mutateAsync(amountMinor!)),
  );

  return (
    <Sheet title="Top up" done={start.isSuccess} onClose={onClose}>
      <Grid columns={2} role="radiogroup" aria-label="Preset amounts">
        {PRESETS.map((units) => toMinor(units, currency)).map((preset) => (
          <Choice
            key={preset}
            shape="tile"
            label={money(preset)}
            chosen={preset === amountMinor}
            style={{ minHeight: 60 }}
            onPress={() =>
              setValue('amount', toDecimalText(preset, currency), { shouldValidate: true })
            }
          />
        ))}
      </Grid>
      <FormField
        control={control}
        name="amount"
        label={`Amount in ${currency.code}`}
        rules={{ validate: (text) => amountProblem(text, currency) ?? true }}
        inputMode="decimal"
        selectTextOnFocus
        maxLength={12}
        onSubmitEditing={() => submit()}
      />
      <FailureBanner error={start.error} />
      <Button
        label={amountMinor ? `Top up ${money(amountMinor)} by card` : 'Top up by card'}
        icon="card"
        variant="money"
        disabled={!online}
        busy={start.isPending || start.isSuccess}
        onPress={submit}
      />
      <AppText variant="caption" centered>
        {online
          ? 'You pay on a secure card page. Bluehour never sees your card.'
          : 'Topping up needs a connection.'}
      </AppText>
    </Sheet>
  );
}
