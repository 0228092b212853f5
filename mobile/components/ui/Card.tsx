import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, SHADOW } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { AppText } from './AppText';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Names the card as one group for screen readers. */
  label?: string;
  gap?: number;
  style?: StyleProp<ViewStyle>;
  /** Makes the whole card one button, so it may hold no other. */
  onPress?(): void;
}

export function Card({ children, title, label, gap = 12, style, onPress }: CardProps): ReactNode {
  const styles = useStyles();
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={[styles.card, { gap }, style]}>
        {children}
      </Touchable>
    );
  }
  return (
    <Column
      gap={gap}
      role={label ? 'group' : undefined}
      aria-label={label}
      style={[styles.card, style]}
    >
      {title && (
        <AppText variant="strong" heading={2}>
          {title}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: 16,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: colors.quiet,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
}));
