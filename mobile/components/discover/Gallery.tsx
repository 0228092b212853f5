import type { VenueDetail } from '@bluehour/core/api/venues';
import { type ReactNode, useRef, useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { GUTTER, RADIUS } from '@/constants/layout';
import { useColumnWidth } from '@/hooks/column-width';
import { themedStyles } from '@/hooks/theme';

/** How far the card below lies over the photo. */
export const GALLERY_OVERLAP = 40;

export function Gallery({ venue }: { venue: VenueDetail }): ReactNode {
  const styles = useStyles();
  const width = useColumnWidth();
  const { top } = useSafeAreaInsets();
  // On a short phone the venue's name must still be on the first screen.
  const height = Math.min(300, useWindowDimensions().height * 0.38) + top / 2;
  const [index, setIndex] = useState(0);
  const [enlarged, setEnlarged] = useState<number>();
  const keys = [
    ...new Set([venue.coverKey ?? [], venue.photos.map(({ imageKey }) => imageKey)].flat()),
  ];
  if (keys.length === 0)
    return <Picture imageKey={null} width={width} style={{ height: 180 + top }} />;

  return (
    <View>
      <SwipeRow
        items={keys}
        style={{ width, height }}
        onIndexChange={setIndex}
        onPressItem={(_, at) => setEnlarged(at)}
        labelOf={(_, at) => `Open photo ${at + 1} of ${keys.length}`}
        renderItem={(key) => <Picture imageKey={key} width={width} style={styles.fill} />}
      />
      {keys.length > 1 && (
        <AppText variant="tag" color="white" style={styles.counter}>
          {index + 1} / {keys.length}
        </AppText>
      )}
      {enlarged !== undefined && (
        <FullScreenPhotos
          keys={keys}
          startIndex={enlarged}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </View>
  );
}

function FullScreenPhotos({
  keys,
  startIndex,
  onClose,
}: {
  keys: string[];
  startIndex: number;
  onClose(): void;
}): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const carousel = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(startIndex);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.darkRoom}>
        <SwipeRow
          ref={carousel}
          items={keys}
          startIndex={startIndex}
          style={{ width, height }}
          onIndexChange={setIndex}
          labelOf={(_, at) => `Photo ${at + 1} of ${keys.length}`}
          renderItem={(key) => (
            <Picture whole imageKey={key} width={Math.max(width, height)} style={styles.fill} />
          )}
        />
        <View style={[styles.close, { top: insets.top + 12, marginRight: insets.right }]}>
          <IconButton icon="close" ground="scrim" label="Close" onPress={onClose} />
        </View>
        {keys.length > 1 && (
          <Row gap={20} style={[styles.pager, { bottom: insets.bottom + 20 }]}>
            <IconButton
              icon="chevron-back"
              ground="scrim"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => carousel.current?.prev()}
            />
            <AppText variant="label" color="white" aria-live="polite">
              {index + 1} / {keys.length}
            </AppText>
            <IconButton
              icon="chevron-forward"
              ground="scrim"
              label="Next photo"
              disabled={index === keys.length - 1}
              onPress={() => carousel.current?.next()}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  counter: {
    position: 'absolute',
    right: GUTTER,
    bottom: GALLERY_OVERLAP + 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.deepScrim,
  },
  darkRoom: { flex: 1, backgroundColor: colors.black },
  close: { position: 'absolute', right: GUTTER },
  pager: { position: 'absolute', alignSelf: 'center' },
}));
