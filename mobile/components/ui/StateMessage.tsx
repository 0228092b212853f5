import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  action?: Action;
}

/** Stands where content would be: nothing yet, nothing found, or nothing loaded. */
export function StateMessage({ icon, title, hint, action }: StateMessageProps): ReactNode {
  return (
    <Column centered gap={16} style={styles.message}>
      <Icon name={icon} size={64} color="faint" />
      <Column centered gap={6}>
        <AppText variant="title" centered>
          {title}
        </AppText>
        <AppText variant="detail" centered style={styles.hint}>
          {hint}
        </AppText>
      </Column>
      {action && <Button {...action} compact />}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 24, paddingVertical: 28 },
  hint: { maxWidth: 260 },
});
