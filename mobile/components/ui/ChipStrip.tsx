import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { GUTTER } from '@/constants/layout';
import { Choice } from './Choice';
import { Row } from './Layout';

interface ChipStripProps<Value> {
  label: string;
  chips: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

// How much of the chip before the chosen one stays in view.
const PEEK = 56;

/** A row of chips that keeps the chosen one in view. */
export function ChipStrip<Value extends string>({
  label,
  chips,
  value,
  onChange,
}: ChipStripProps<Value>): ReactNode {
  const strip = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  const animated = !useReducedMotion();
  useEffect(
    () => strip.current?.scrollTo({ x: (offsets.current.get(value) ?? 0) - PEEK, animated }),
    [value, animated],
  );

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label={label} style={styles.chips}>
        {chips.map((chip) => (
          <Choice
            key={chip.value}
            label={chip.label}
            chosen={chip.value === value}
            onPress={() => onChange(chip.value)}
            onLayout={({ nativeEvent }) => offsets.current.set(chip.value, nativeEvent.layout.x)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER },
});
