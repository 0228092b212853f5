import { LIMITS } from '@bluehour/core/limits';
import { takesOrders } from '@bluehour/core/open-state';
import { reviewLine, subtotalOf } from '@bluehour/core/pricing';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SummaryLine } from '@/components/ui/Facts';
import { Icon } from '@/components/ui/Icon';
import { Hairline, Row } from '@/components/ui/Layout';
import { ScrollBody } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextField } from '@/components/ui/TextField';
import { useMoney } from '@/contexts/currency';
import { useSession } from '@/contexts/session';
import { useTableLabelAt, useTableNeedsConfirming } from '@/hooks/cart';
import { useMenu } from '@/hooks/menus';
import { useAppNavigation } from '@/hooks/navigation';
import { usePayment } from '@/hooks/payment';
import type { Visit } from '@/types/visit';
import { findItemOnSale, lineKeyOf, tipOf } from '@/utils/cart-lines';
import { CartLineRow } from './CartLineRow';
import { PayBar } from './PayBar';
import { PaymentProgress } from './PaymentProgress';
import { OrderingHalt, StillHereQuestion } from './TableBanners';
import { TipPicker } from './TipPicker';

interface CheckoutProps {
  visit: Visit;
  leftOut: string[];
}

export function Checkout({ visit, leftOut }: CheckoutProps): ReactNode {
  const venueId = visit.venue.id;
  const { visits } = useSession();
  const navigation = useAppNavigation();
  const money = useMoney();
  const menu = useMenu(venueId).data;
  const payment = usePayment(visit);
  const atTable = useTableLabelAt(venueId) !== undefined;
  const tableInDoubt = useTableNeedsConfirming(venueId);

  // The cart is out of reach meanwhile, since an edit could no longer change what was sent.
  if (payment.stage !== 'ready') return <PaymentProgress checking={payment.stage === 'checking'} />;

  const leftOutBanner = leftOut.length > 0 && (
    <Banner tone="amber" title={`Not available now: ${leftOut.join(', ')}`} />
  );
  if (visit.lines.length === 0) {
    const browse = {
      label: 'Browse the menu',
      onPress: () => navigation.dispatch(StackActions.popTo('Menu', { venueId })),
    };
    return (
      <ScrollBody>
        {leftOutBanner}
        <StateMessage
          icon="bag-handle-outline"
          title="Your cart is empty"
          hint="Pick something from the menu."
          action={browse}
        />
      </ScrollBody>
    );
  }

  const reviews = visit.lines.map(
    (line) => menu && reviewLine(line, findItemOnSale(menu, line.menuItemId)),
  );
  const linesChanged = reviews.some((review) => review?.change);
  const halted = menu !== undefined && (menu.ordering.paused || !takesOrders(menu.venue));
  const subtotalMinor = subtotalOf(visit.lines);
  const tipMinor = tipOf(visit);

  return (
    <>
      <ScrollBody>
        {leftOutBanner}

        <Card title="Your order">
          {visit.lines.map((line, index) => {
            const review = reviews[index];
            return (
              <CartLineRow
                key={lineKeyOf(line)}
                venueId={venueId}
                line={line}
                changed={review?.change ? review : undefined}
              />
            );
          })}
          <Hairline />
          {tipMinor > 0 && (
            <>
              <SummaryLine label="Subtotal" value={money(subtotalMinor)} />
              <SummaryLine label="Tip" value={money(tipMinor)} />
            </>
          )}
          <SummaryLine total label="Total" value={money(subtotalMinor + tipMinor)} color="accent" />
        </Card>
        {reviews.some((review) => review?.change === null && review.item.ageRestricted) && (
          <Row>
            <Icon name="id-card-outline" />
            <AppText variant="detail" fill>
              ID may be checked: this order has an age-restricted item.
            </AppText>
          </Row>
        )}
        <TipPicker
          visit={visit}
          onChange={(tipPercent) => visits.update(venueId, { tipPercent })}
        />
        <TextField
          label="Note for the bar (optional)"
          placeholder="No ice, extra lime…"
          multiline
          maxLength={LIMITS.noteLength}
          value={visit.note}
          onChangeText={(note) => visits.update(venueId, { note })}
        />
      </ScrollBody>
      <PayBar
        totalMinor={subtotalMinor + tipMinor}
        payment={payment}
        linesChanged={linesChanged}
        obstacle={
          halted ? (
            <OrderingHalt menu={menu} />
          ) : (
            (!atTable || tableInDoubt) && <StillHereQuestion venueId={venueId} />
          )
        }
      />
    </>
  );
}
