import { type ReactNode, use, useEffect } from 'react';
import { Modal, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RADIUS } from '@/constants/layout';
import { SheetContext } from '@/contexts/sheet';
import { themedStyles } from '@/hooks/theme';
import { AppText } from './AppText';
import { FailureBanner } from './Banner';
import { type Action, Button } from './Button';
import { IconCircle } from './Icon';
import { Column, Row } from './Layout';

interface ConfirmDialogProps {
  title: string;
  body: string;
  keep: Action;
  confirm: Action;
  /** The request that confirming makes, for its spinner and its error. */
  progress?: { isPending: boolean; error: Error | null };
}

/** Asks before something that cannot be undone. It shows for as long as it is rendered. */
export function ConfirmDialog({
  title,
  body,
  keep,
  confirm,
  progress,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const coverSheet = use(SheetContext);
  useEffect(() => {
    coverSheet?.(true);
    return () => coverSheet?.(false);
  }, [coverSheet]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={keep.onPress}
      aria-label={title}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <Column centered gap={12} style={styles.dialog}>
          <IconCircle name="warning-outline" tone="red" size={56} />
          <AppText variant="title" heading={2} centered>
            {title}
          </AppText>
          <AppText variant="detail" centered>
            {body}
          </AppText>
          <FailureBanner error={progress?.error} />
          <Row gap={12} style={styles.buttons}>
            <Button {...keep} variant="secondary" compact fill />
            <Button {...confirm} variant="danger" compact fill busy={progress?.isPending} />
          </Row>
        </Column>
      </ScrollView>
    </Modal>
  );
}

export function DiscardDialog({
  onKeep,
  onDiscard,
}: {
  onKeep(): void;
  onDiscard(): void;
}): ReactNode {
  return (
    <ConfirmDialog
      title="Discard what you typed?"
      body="It has not been saved."
      keep={{ label: 'Keep editing', onPress: onKeep }}
      confirm={{ label: 'Discard', onPress: onDiscard }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: 20,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  buttons: { alignSelf: 'stretch', alignItems: 'stretch', marginTop: 8 },
}));
