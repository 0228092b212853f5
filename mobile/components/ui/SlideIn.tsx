import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntrance } from '@/hooks/entrance';

interface SlideInProps extends ViewProps {
  from?: 'above' | 'below';
  delayMs?: number;
}

export function SlideIn({ from = 'below', delayMs, style, ...props }: SlideInProps): ReactNode {
  const progress = useEntrance(280, delayMs);
  const distance = from === 'below' ? 16 : -16;
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View {...props} style={[style, motion]} />;
}
