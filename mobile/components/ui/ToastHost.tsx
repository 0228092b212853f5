import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHONE_WIDTH, RADIUS, SHADOW, TOUCH_TARGET } from '@/constants/layout';
import { type Toast, ToastContext } from '@/contexts/toasts';
import { useSpokenOnIos } from '@/hooks/announce';
import { themedStyles } from '@/hooks/theme';
import { AppText } from './AppText';
import { TONE_ICONS } from './Banner';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Medallion } from './Medallion';
import { SlideIn } from './SlideIn';
import { Touchable } from './Touchable';

const GLANCE_MS = 3_000;
const READ_MS = 6_000;

interface ToastHostProps {
  /** The screen has a Back button in its corner, which must stay within reach. */
  besideBack: boolean;
  children: ReactNode;
}

/** Shows one passing message at a time, over the screen's title. */
export function ToastHost({ besideBack, children }: ToastHostProps): ReactNode {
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

  function show(shown: Toast): () => void {
    setToast(shown);
    return () => setToast((current) => (current === shown ? null : current));
  }

  function open(): void {
    toast?.onPress?.();
    setToast(null);
  }

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" aria-live="polite" style={[styles.place, { top: top + 6 }]}>
        {toast && (
          <SlideIn
            key={toast.title}
            from="above"
            style={[styles.toast, besideBack && styles.besideBack]}
          >
            <Touchable onPress={open} style={styles.message}>
              <Medallion
                festive={toast.festive}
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
          </SlideIn>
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
  besideBack: { marginLeft: TOUCH_TARGET + 2 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: colors.strongLine,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
}));
