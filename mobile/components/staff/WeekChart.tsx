import type { NightTakings } from '@bluehour/core/api/orders';
import { toMinor } from '@bluehour/core/money';
import { wallDateOf } from '@bluehour/core/wall-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useCurrency, useMoney } from '@/contexts/currency';
import { themedStyles } from '@/hooks/theme';

const TALLEST_BAR = 110;

/** "840", "12.4k": short enough to stand on a bar. */
function abbreviate(wholeUnits: number): string {
  return wholeUnits < 999.5
    ? wholeUnits.toFixed(0)
    : `${(wholeUnits / 1000).toFixed(wholeUnits < 10_000 ? 1 : 0)}k`;
}

export function WeekChart({ nights }: { nights: NightTakings[] }): ReactNode {
  const styles = useStyles();
  const money = useMoney();
  const unit = toMinor(1, useCurrency());
  const best = Math.max(1, ...nights.map(({ netMinor }) => netMinor));

  return (
    <Row gap={2} style={styles.chart}>
      {nights.map(({ night, netMinor }, index) => {
        const { weekday } = wallDateOf(night);
        const isTonight = index === nights.length - 1;
        return (
          <Column
            key={night}
            fill
            centered
            gap={4}
            accessible
            role="img"
            aria-label={`${weekday}: ${money(netMinor)}`}
          >
            <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {abbreviate(netMinor / unit)}
            </AppText>
            <View
              style={[
                styles.bar,
                isTonight && styles.tonight,
                { height: Math.max(3, (TALLEST_BAR * netMinor) / best) },
              ]}
            />
            <AppText variant={isTonight ? 'tag' : 'caption'} maxFontSizeMultiplier={1.2}>
              {weekday.slice(0, 3)}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { alignItems: 'flex-end' },
  bar: { width: '70%', maxWidth: 48, borderRadius: 6, backgroundColor: colors.tones.blue.line },
  tonight: { backgroundColor: colors.glow },
}));
