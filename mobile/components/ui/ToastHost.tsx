import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHONE_WIDTH, RADIUS, SHADOW } from '@/constants/layout';
import { type Toast, ToastContext } from '@/contexts/toasts';
import { useSpokenOnIos } from '@/hooks/announce';
import { themedStyles } from '@/hooks/theme';
import { AppText } from './AppText';
import { TONE_ICONS } from './Banner';
import { IconCircle } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

const GLANCE_MS = 3_000;
const READ_MS = 6_000;

/** Shows one passing message at a time, over the top of the screen. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const tone = toast?.tone ?? 'green';
  useSpokenOnIos(toast ? `${toast.title}. ${toast.body ?? ''}` : undefined);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.body ? READ_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function open(): void {
    toast?.onPress?.();
    setToast(null);
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" aria-live="polite" style={[styles.place, { top: top + 6 }]}>
        {toast && (
          <Row gap={0} style={styles.toast}>
            <Touchable onPress={open} style={styles.message}>
              <IconCircle
                name={toast.onPress ? 'notifications' : TONE_ICONS[tone]}
                tone={tone}
                size={36}
              />
              <Column fill>
                <AppText variant="label">{toast.title}</AppText>
                {toast.body ? (
                  <AppText variant="detail" numberOfLines={3}>
                    {toast.body}
                  </AppText>
                ) : null}
              </Column>
            </Touchable>
            <IconButton icon="close" color="muted" label="Dismiss" onPress={() => setToast(null)} />
          </Row>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: PHONE_WIDTH,
    paddingHorizontal: 8,
    pointerEvents: 'box-none',
  },
  toast: {
    paddingRight: 4,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: colors.strongLine,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
}));
