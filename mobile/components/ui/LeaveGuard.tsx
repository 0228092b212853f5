import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { DiscardDialog } from './ConfirmDialog';

/** Asks before a screen with typed text is left. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <DiscardDialog
        onKeep={() => setLeaving(undefined)}
        onDiscard={() => navigation.dispatch(leaving)}
      />
    )
  );
}
