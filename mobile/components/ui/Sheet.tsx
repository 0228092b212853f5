import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, PHONE_WIDTH, RADIUS } from '@/constants/layout';
import { SheetContext } from '@/contexts/sheet';
import { themedStyles } from '@/hooks/theme';
import { AppText } from './AppText';
import { DiscardDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Footer } from './Screen';
import { SheetLayer } from './SheetLayer';

const LEAVE_MS = 250;

interface SheetProps {
  title: string;
  /** Called once it has left the screen. Stop rendering it then. */
  onClose(): void;
  /** Its job is done, so it slides away. */
  done?: boolean;
  /** It holds typed text, so closing asks first. */
  unsaved?: boolean;
  /** Its main action, kept in sight however long the content is. */
  footer?: ReactNode;
  children: ReactNode;
}

// The library's own handle and background announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

export function Sheet({ title, onClose, done, unsaved, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const safeWidth = width - insets.left - insets.right;
  const sideMargin = Math.max(0, (safeWidth - PHONE_WIDTH) / 2);
  const sheet = useRef<BottomSheet>(null);
  const [stage, setStage] = useState<'open' | 'asking' | 'dismissed'>('open');
  const [covered, setCovered] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const openness = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: openness.get() + 1 }));

  const leaving = done || stage === 'dismissed';
  const onLeft = useEffectEvent(onClose);
  useEffect(() => {
    if (!leaving) return;
    Keyboard.dismiss();
    sheet.current?.forceClose({ duration: LEAVE_MS });
    // The library reports nothing when it is closed before it has finished opening.
    const timer = setTimeout(() => onLeft(), LEAVE_MS);
    return () => clearTimeout(timer);
  }, [leaving]);

  const requestClose = (): void => setStage(unsaved && !done ? 'asking' : 'dismissed');

  return (
    <SheetLayer label={title} covered={covered || stage === 'asking'} onRequestClose={requestClose}>
      <Animated.View
        style={[styles.scrim, fade]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={requestClose}
      />
      <BottomSheet
        ref={sheet}
        animatedIndex={openness}
        onClose={onClose}
        enablePanDownToClose={!unsaved}
        topInset={insets.top}
        // Never the full height, a position that the library fails to restore after a rotation.
        maxDynamicContentSize={height - insets.top - 24}
        keyboardBlurBehavior="restore"
        overDragResistanceFactor={0}
        backgroundComponent={Background}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={{ marginHorizontal: sideMargin }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
          <View style={styles.header}>
            <Row>
              <AppText variant="title" heading={2} fill style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={requestClose} />
            </Row>
          </View>
          <Column
            gap={16}
            style={{
              padding: GUTTER,
              paddingBottom: GUTTER + (footer ? footerHeight : insets.bottom),
            }}
          >
            <SheetContext value={setCovered}>{children}</SheetContext>
          </Column>
        </BottomSheetScrollView>
        {footer && (
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <Footer>{footer}</Footer>
          </View>
        )}
      </BottomSheet>
      {stage === 'asking' && (
        <DiscardDialog onKeep={() => setStage('open')} onDiscard={() => setStage('dismissed')} />
      )}
    </SheetLayer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.feature,
    borderTopRightRadius: RADIUS.feature,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.strongLine,
  },
  header: {
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  title: { paddingVertical: 8 },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
