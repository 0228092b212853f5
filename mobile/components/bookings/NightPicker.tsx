import type { BookableNight } from '@bluehour/core/api/reservations';
import { wallDateOf } from '@bluehour/core/wall-time';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER } from '@/constants/layout';

interface NightPickerProps {
  nights: BookableNight[];
  value: string;
  onChange(date: string): void;
}

const TILE_WIDTH = 68;
const TILE_GAP = 8;

function choiceFor({ date, hasSlots }: BookableNight, { value, onChange }: NightPickerProps) {
  const { weekday, day, month } = wallDateOf(date);
  return {
    shape: 'tile' as const,
    label: String(day),
    spokenLabel: `${weekday} ${day} ${month}`,
    chosen: date === value,
    disabled: !hasSlots,
    onPress: () => onChange(date),
  };
}

export function NightPicker(props: NightPickerProps): ReactNode {
  const { nights, value } = props;
  const [calendarOpen, setCalendarOpen] = useState(false);
  const strip = useRef<ScrollView>(null);
  const chosenIndex = nights.findIndex(({ date }) => date === value);
  useEffect(
    () => strip.current?.scrollTo({ x: (chosenIndex - 2) * (TILE_WIDTH + TILE_GAP) }),
    [chosenIndex],
  );

  return (
    <Column gap={4}>
      <Row>
        <AppText variant="title" heading={2} fill>
          Night
        </AppText>
        <Button
          label="Calendar"
          icon="calendar-outline"
          variant="link"
          compact
          onPress={() => setCalendarOpen(true)}
        />
      </Row>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
      >
        <Row role="radiogroup" aria-label="Night" gap={TILE_GAP} style={styles.tiles}>
          {nights.map((night, index) => {
            const { weekday, month } = wallDateOf(night.date);
            return (
              <Choice
                key={night.date}
                {...choiceFor(night, props)}
                above={index === 0 ? 'Tonight' : weekday.slice(0, 3)}
                below={month.slice(0, 3)}
                style={styles.tile}
              />
            );
          })}
        </Row>
      </ScrollView>
      {calendarOpen && <CalendarSheet {...props} onClose={() => setCalendarOpen(false)} />}
    </Column>
  );
}

function CalendarSheet({
  nights,
  value,
  onChange,
  onClose,
}: NightPickerProps & { onClose(): void }): ReactNode {
  const [picked, setPicked] = useState(false);
  const monthStarts = nights.filter(({ date }, index) => index === 0 || date.endsWith('-01'));

  function pick(date: string): void {
    onChange(date);
    setPicked(true);
  }

  return (
    <Sheet title="Choose a night" done={picked} onClose={onClose}>
      {monthStarts.map(({ date: first }) => {
        const { month, year, weekdayIndex } = wallDateOf(first);
        return (
          <Column key={first} gap={8}>
            <AppText variant="strong">
              {month} {year}
            </AppText>
            <Row gap={0} aria-hidden style={styles.month}>
              {[...'MTWTFSS'].map((initial, index) => (
                <AppText key={index} variant="caption" centered fill>
                  {initial}
                </AppText>
              ))}
            </Row>
            <Row wrap gap={0} role="radiogroup" aria-label={month} style={styles.month}>
              <View style={{ width: `${weekdayIndex * DAY_PERCENT}%` }} />
              {nights
                .filter(({ date }) => date.startsWith(first.slice(0, 7)))
                .map((night) => (
                  <Choice
                    key={night.date}
                    {...choiceFor(night, { nights, value, onChange: pick })}
                    style={styles.day}
                  />
                ))}
            </Row>
          </Column>
        );
      })}
    </Sheet>
  );
}

const DAY_PERCENT = 14.28;

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  tiles: { paddingHorizontal: GUTTER },
  tile: { minWidth: TILE_WIDTH },
  month: { marginHorizontal: -10 },
  day: { width: `${DAY_PERCENT}%`, minWidth: 0, minHeight: 44, borderWidth: 0 },
});
