import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import type { ColorName, ToneName } from '@/constants/palette';
import { themedStyles } from '@/hooks/theme';
import { AppText } from './AppText';
import { Icon, type IconName, Spinner } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'white',
  money: 'white',
  danger: 'white',
  secondary: 'heading',
  tinted: 'blue',
  softDanger: 'red',
  link: 'accent',
} satisfies Record<string, ColorName | ToneName>;

export interface Action {
  label: string;
  onPress(): void;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** A fuller name for screen readers, where the label alone would be ambiguous. */
  spokenLabel?: string;
  compact?: boolean;
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Ignores taps for a moment without looking any different. */
  resting?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  spokenLabel,
  compact,
  fill,
  busy,
  disabled,
  resting,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const ink = disabled ? 'muted' : INKS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy || resting}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      style={[
        styles.base,
        compact && styles.compact,
        styles[variant],
        disabled && variant !== 'link' && styles.disabled,
        fill && styles.fill,
      ]}
    >
      <Row gap={6} style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />}
        <AppText variant={compact ? 'label' : 'strong'} color={ink} centered>
          {label}
        </AppText>
      </Row>
      {busy && (
        <Column centered style={StyleSheet.absoluteFill}>
          <Spinner color={ink} />
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  base: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 12, borderRadius: 10 },
  fill: { flex: 1 },
  content: { justifyContent: 'center' },
  hidden: { opacity: 0 },
  primary: { backgroundColor: colors.primary },
  money: { backgroundColor: colors.moneyFill },
  danger: { backgroundColor: colors.dangerFill },
  secondary: { backgroundColor: colors.surface, borderColor: colors.strongLine },
  tinted: { backgroundColor: colors.tones.blue.fill, borderColor: colors.tones.blue.line },
  softDanger: { backgroundColor: colors.tones.red.fill, borderColor: colors.tones.red.line },
  link: { paddingHorizontal: 8 },
  disabled: { backgroundColor: colors.quiet, borderColor: colors.line },
}));
