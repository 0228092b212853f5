import type { MenuItem, OptionChoice, OptionGroup } from '@bluehour/core/api/menus';
import { LIMITS } from '@bluehour/core/limits';
import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Column, Row } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { RADIUS } from '@/constants/layout';
import { useMoney } from '@/contexts/currency';
import { useCartEdits } from '@/hooks/cart';
import { useColumnWidth } from '@/hooks/column-width';
import { toCartLine } from '@/utils/cart-lines';

interface ItemSheetProps {
  item: MenuItem;
  venueId: string;
  atTable: boolean;
  onClose(): void;
}

/** Where exactly one must be picked, the first is, unless it costs extra. */
function startingChoices({ optionGroups }: MenuItem): OptionChoice[] {
  return optionGroups.flatMap(({ name: group, min, max, options: [first] }) =>
    min === 1 && max === 1 && first?.priceMinor === 0 ? { group, name: first.name } : [],
  );
}

function describeRule({ min, max }: OptionGroup): string {
  if (min === max) return `Choose ${min}`;
  if (min > 0) return `Choose ${min} to ${max}`;
  return max === 1 ? 'Optional' : `Optional, up to ${max}`;
}

export function ItemSheet({ item, venueId, atTable, onClose }: ItemSheetProps): ReactNode {
  const money = useMoney();
  const width = useColumnWidth();
  const cart = useCartEdits(venueId);
  const [choices, setChoices] = useState(() => startingChoices(item));
  const [qty, setQty] = useState(1);
  const [added, setAdded] = useState(false);
  const line = toCartLine(item, choices, qty);

  function add(): void {
    if (line) cart.add(line);
    setAdded(true);
  }

  const addBar = (
    <Row gap={12}>
      <Stepper
        noun={item.name}
        value={qty}
        min={1}
        max={LIMITS.lineQuantity}
        onStep={(step) => setQty(qty + step)}
      />
      <Button
        fill
        label={line ? `Add for ${money(line.unitPriceMinor * qty)}` : 'Choose above'}
        disabled={!line}
        resting={added}
        onPress={add}
      />
    </Row>
  );

  return (
    <Sheet
      title={item.name}
      done={added}
      footer={atTable && item.available && addBar}
      onClose={onClose}
    >
      {item.imageKey && (
        <Picture
          imageKey={item.imageKey}
          width={width}
          style={{ aspectRatio: 3 / 2, borderRadius: RADIUS.large }}
        />
      )}
      <Column gap={8}>
        <Row wrap>
          <AppText variant="title">{money(item.priceMinor)}</AppText>
          {!item.available && <Pill tone="grey" label="Sold out" />}
          {item.ageRestricted && <Pill tone="violet" label="Age-restricted" />}
          {item.dietLabels.map((label) => (
            <Pill key={label} tone="green" label={label} />
          ))}
        </Row>
        {item.description !== '' && <AppText>{item.description}</AppText>}
        {item.allergens.length > 0 && (
          <AppText variant="label" color="amber">
            Allergens: {item.allergens.join(', ')}
          </AppText>
        )}
      </Column>
      {item.optionGroups.map((group) => (
        <OptionPicker key={group.name} group={group} choices={choices} onChange={setChoices} />
      ))}
    </Sheet>
  );
}

function OptionPicker({
  group,
  choices,
  onChange,
}: {
  group: OptionGroup;
  choices: OptionChoice[];
  onChange(choices: OptionChoice[]): void;
}): ReactNode {
  const money = useMoney();
  const picked = choices.filter((choice) => choice.group === group.name).map(({ name }) => name);
  const exactlyOne = group.min === 1 && group.max === 1;

  function toggle(name: string): void {
    const others = group.max === 1 ? [] : picked.filter((each) => each !== name);
    const names = picked.includes(name) && !exactlyOne ? others : [...others, name];
    onChange([
      ...choices.filter((choice) => choice.group !== group.name),
      ...names.map((each) => ({ group: group.name, name: each })),
    ]);
  }

  return (
    <Column gap={8}>
      <Row>
        <AppText variant="strong" fill>
          {group.name}
        </AppText>
        <AppText variant="detail">{describeRule(group)}</AppText>
      </Row>
      <Row wrap role={exactlyOne ? 'radiogroup' : 'group'} aria-label={group.name}>
        {group.options.map(({ name, priceMinor }) => (
          <Choice
            key={name}
            role={exactlyOne ? 'radio' : 'checkbox'}
            label={priceMinor ? `${name} +${money(priceMinor)}` : name}
            chosen={picked.includes(name)}
            disabled={group.max > 1 && picked.length >= group.max && !picked.includes(name)}
            onPress={() => toggle(name)}
          />
        ))}
      </Row>
    </Column>
  );
}
