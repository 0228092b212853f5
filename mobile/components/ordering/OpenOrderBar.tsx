import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER } from '@/constants/layout';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { useAppNavigation } from '@/hooks/navigation';
import { useOpenOrders } from '@/hooks/orders';
import { themedStyles } from '@/hooks/theme';

/** The way back to an order, from any tab, for as long as one is open. */
export function OpenOrderBar(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [order, ...others] = useOpenOrders() ?? [];
  if (!order) return null;

  const several = others.length > 0;
  return (
    <Touchable
      style={styles.bar}
      onPress={() =>
        several
          ? navigation.navigate('Orders')
          : navigation.navigate('Order', { orderId: order.id })
      }
    >
      <Icon name="wine" color="white" />
      <AppText variant="label" color="white" fill numberOfLines={1}>
        {several
          ? `${others.length + 1} orders on their way`
          : `Order ${order.reference} · ${STATUS_LOOKS[order.status].label}`}
      </AppText>
      <AppText variant="label" color="white">
        Track
      </AppText>
      <Icon name="chevron-forward" size={18} color="white" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.primary,
  },
}));
