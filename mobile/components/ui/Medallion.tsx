import type { ComponentProps, ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import type { ToneName } from '@/constants/palette';
import { useEntrance } from '@/hooks/entrance';
import { usePalette } from '@/hooks/theme';
import { IconCircle } from './Icon';
import { Column } from './Layout';

interface MedallionProps extends Required<ComponentProps<typeof IconCircle>> {
  /** Throws a ring of sparks, for good news that has just arrived. */
  festive?: boolean;
}

const SPARKS = 14;
const SPARK_TONES: ToneName[] = ['amber', 'blue', 'green', 'violet'];

/** An icon that pops into place. A new `key` plays it again. */
export function Medallion({ festive, ...circle }: MedallionProps): ReactNode {
  const progress = useEntrance(600);
  const pop = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.8, 1], [0.4, 1.12, 1]) }],
  }));
  return (
    <Column centered>
      {festive &&
        Array.from({ length: SPARKS }, (_, index) => (
          <Spark key={index} index={index} around={circle.size} />
        ))}
      <Animated.View style={pop}>
        <IconCircle {...circle} />
      </Animated.View>
    </Column>
  );
}

function Spark({ index, around }: { index: number; around: number }): ReactNode {
  const backgroundColor = usePalette().tones[SPARK_TONES[index % SPARK_TONES.length]!].vivid;
  const progress = useEntrance(1_400);
  const angle = (index / SPARKS) * 2 * Math.PI;
  const reach = around * (index % 2 ? 0.75 : 0.95);
  const size = Math.round(around / 9);
  const flight = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * reach * progress.get() },
      { translateY: Math.sin(angle) * reach * progress.get() },
    ],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: size, height: size, borderRadius: size, backgroundColor },
        flight,
      ]}
    />
  );
}
