import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { Card } from './Card';

export interface SkeletonProps {
  cards?: number;
  photoHeight?: number;
}

const BAR_WIDTHS = ['70%', '50%', '40%'] as const;

/** The outline of cards that are still loading. Reanimated stills it when motion is reduced. */
export function Skeleton({ cards = 3, photoHeight }: SkeletonProps): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.stack, pulse]}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {photoHeight !== undefined && <View style={[styles.bar, { height: photoHeight }]} />}
          {BAR_WIDTHS.map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: { gap: 16 },
  bar: { height: 16, borderRadius: RADIUS.small, backgroundColor: colors.skeleton },
}));
