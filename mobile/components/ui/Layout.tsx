import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/hooks/theme';

export interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap,
  fill,
  centered,
  style,
  ...props
}: StackProps & { centered?: boolean }): ReactNode {
  return (
    <View {...props} style={[{ gap }, fill && styles.fill, centered && styles.centered, style]} />
  );
}

export function Row({
  gap = 8,
  fill,
  wrap,
  top,
  style,
  ...props
}: StackProps & { wrap?: boolean; top?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap },
        fill && styles.fill,
        wrap && styles.wrap,
        top && styles.top,
        style,
      ]}
    />
  );
}

export function Hairline(): ReactNode {
  return <View style={{ height: 1, alignSelf: 'stretch', backgroundColor: usePalette().line }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
