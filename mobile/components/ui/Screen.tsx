import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TITLE_BAR_HEIGHT, READING_LANE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { type Freshness, OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  title: string;
  subtitle?: string | null;
  /** A screen pushed over the tabs has a back arrow. */
  pushed?: boolean;
  headerRight?: ReactNode;
  /** The query whose age the offline banner tells. */
  freshness?: Freshness;
  /** Takes the offline banner's place. */
  banner?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  pushed,
  headerRight,
  freshness,
  banner,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Row
        style={[
          styles.header,
          pushed && styles.pushedHeader,
          { paddingTop: top + 8, minHeight: top + TITLE_BAR_HEIGHT },
        ]}
      >
        {pushed && <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
        <Column fill>
          <AppText variant={pushed ? 'title' : 'headline'} heading={1} numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {headerRight}
      </Row>
      {banner ?? <OfflineBanner of={freshness} />}
      {children}
    </KeyboardAvoidingView>
  );
}

/** Controls that stay put under the header. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <Column gap={10} style={READING_LANE}>
        {children}
      </Column>
    </View>
  );
}

export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);

  // When the keyboard shortens the page, only iOS leaves the focused field out of sight.
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) => {
        const overhang = y + height + GUTTER - layout.height;
        if (overhang > 0) scroller.current?.scrollTo({ y: overhang });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      {...(Platform.OS === 'ios' && { innerViewRef: content, onLayout: revealFocusedField })}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().body}
    >
      {children}
    </ScrollView>
  );
}

/** The bar at the foot of a pushed screen, clear of the home indicator. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={10} style={[styles.footer, { paddingBottom: 12 + useSafeAreaInsets().bottom }]}>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => {
  const bar = {
    paddingHorizontal: GUTTER,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  };
  return {
    screen: { flex: 1, backgroundColor: colors.page },
    header: { ...bar, paddingBottom: 8, borderBottomWidth: 1 },
    pushedHeader: { paddingLeft: 6 },
    toolbar: { ...bar, paddingHorizontal: 0, paddingVertical: 10, borderBottomWidth: 1 },
    footer: { ...bar, paddingTop: 12, borderTopWidth: 1 },
    body: { ...READING_LANE, flexGrow: 1, gap: 16, paddingVertical: GUTTER },
  };
});
