import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SHADOW } from '@/constants/layout';
import { themedStyles, usePalette } from '@/hooks/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { SlideIn } from './SlideIn';
import { Touchable } from './Touchable';

/** The room that content must leave under itself. */
export const FLOATING_ACTION_CLEARANCE = 140;

interface FloatingActionProps extends Action {
  icon: IconName;
  detail?: string;
  disabled?: boolean;
}

/** A screen's one main action, floating over its content. */
export function FloatingAction({
  icon,
  label,
  detail,
  disabled,
  onPress,
}: FloatingActionProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const bottom = GUTTER + useSafeAreaInsets().bottom;
  const ink = disabled ? 'body' : 'white';
  return (
    <SlideIn style={[styles.place, { paddingBottom: bottom }]}>
      <LinearGradient
        colors={[`${colors.page}00`, colors.page]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <Touchable
        onPress={onPress}
        disabled={disabled}
        style={[styles.button, disabled && styles.disabled]}
      >
        <LinearGradient
          colors={disabled ? [colors.line, colors.line] : [colors.primary, colors.primaryDeep]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.face}
        >
          <Column centered style={styles.circle}>
            <Icon name={icon} size={22} color={ink} />
          </Column>
          <Column fill>
            <AppText variant="title" color={ink}>
              {label}
            </AppText>
            {detail && (
              <AppText variant="detail" color={ink}>
                {detail}
              </AppText>
            )}
          </Column>
          {!disabled && <Icon name="arrow-forward" size={22} color={ink} />}
        </LinearGradient>
      </Touchable>
    </SlideIn>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: GUTTER },
  // Keeps scraps of the content from showing around the button.
  fade: { position: 'absolute', inset: 0 },
  button: {
    borderRadius: RADIUS.feature,
    boxShadow: SHADOW.mainAction,
  },
  disabled: { boxShadow: SHADOW.feature },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: RADIUS.feature,
  },
  circle: { width: 44, height: 44, borderRadius: RADIUS.round, backgroundColor: colors.frost },
}));
