import type { MenuItem } from '@bluehour/core/api/menus';
import { LIMITS } from '@bluehour/core/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Pill } from '@/components/ui/Pill';
import { Stepper } from '@/components/ui/Stepper';
import { Touchable } from '@/components/ui/Touchable';
import { useMoney } from '@/contexts/currency';
import { useCartEdits, useCountInCart } from '@/hooks/cart';
import { themedStyles } from '@/hooks/theme';
import { toCartLine } from '@/utils/cart-lines';

interface MenuTileProps {
  item: MenuItem;
  layout: 'card' | 'row';
  venueId: string;
  atTable: boolean;
  onOpen(item: MenuItem): void;
}

export function MenuTile({ item, layout, venueId, atTable, onOpen }: MenuTileProps): ReactNode {
  const styles = useStyles();
  const money = useMoney();
  const cart = useCartEdits(venueId);
  const count = useCountInCart(venueId, item.id);
  const asCard = layout === 'card';
  const hasOptions = item.optionGroups.length > 0;

  function add(): void {
    const line = hasOptions ? null : toCartLine(item, [], 1);
    if (line) cart.add(line);
    else onOpen(item);
  }

  function renderControl(): ReactNode {
    if (count === 0)
      return (
        <Button
          label="Add"
          spokenLabel={`Add ${item.name}`}
          icon="add"
          variant="tinted"
          compact
          onPress={add}
        />
      );
    return (
      <Stepper
        noun={item.name}
        value={count}
        min={0}
        max={hasOptions ? Infinity : LIMITS.lineQuantity}
        onStep={(step) => (step > 0 ? add() : cart.takeOneOf(item.id))}
      />
    );
  }

  return (
    <Card
      gap={0}
      label={item.name}
      style={[styles.tile, !asCard && styles.row, atTable && count > 0 && styles.chosen]}
    >
      <Touchable onPress={() => onOpen(item)} style={styles.face}>
        {asCard && (
          <View>
            <Picture
              imageKey={item.imageKey}
              quiet
              width={180}
              style={[styles.photo, !item.available && styles.washedOut]}
            />
            {!item.available && <SoldOut style={StyleSheet.absoluteFill} />}
          </View>
        )}
        <Column gap={2} style={styles.text}>
          <AppText variant="strong" color={item.available ? 'heading' : 'muted'} numberOfLines={3}>
            {item.name}
          </AppText>
          {item.description !== '' && (
            <AppText variant="caption" numberOfLines={2}>
              {item.description}
            </AppText>
          )}
          <AppText
            variant="label"
            color={item.available ? 'heading' : 'muted'}
            style={[styles.price, item.available && styles.aboveControl]}
          >
            {money(item.priceMinor)}
          </AppText>
        </Column>
      </Touchable>
      {!item.available && !asCard && <SoldOut style={styles.rowControl} />}
      {atTable && item.available && (
        <View style={asCard ? styles.cardControl : styles.rowControl}>{renderControl()}</View>
      )}
    </Card>
  );
}

function SoldOut({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return (
    <Column centered style={style}>
      <Pill tone="grey" label="Sold out" />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tones.blue.fill },
  face: { flexGrow: 1, flexShrink: 1 },
  photo: { aspectRatio: 5 / 4 },
  washedOut: { opacity: 0.35 },
  text: { flexGrow: 1, padding: 12 },
  price: { paddingTop: 4 },
  aboveControl: { marginTop: 'auto' },
  cardControl: { paddingHorizontal: 10, paddingBottom: 10 },
  rowControl: { minWidth: 124, paddingRight: 12 },
}));
