import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  ref?: Ref<View>;
}

/** The base of everything that can be tapped: it has a role, fits a thumb, and shows a press. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  // A browser lets Space press a button, but not a radio, a checkbox or a tab.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  }

  return (
    <Pressable
      role={role}
      onKeyDown={pressOnSpace}
      {...props}
      onPress={() => onPress?.()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.75 },
});
