import {
  type KeyboardEvent,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { Touchable } from './Touchable';

interface SwipeRowProps<Item> {
  items: Item[];
  renderItem(item: Item, index: number): ReactNode;
  labelOf(item: Item, index: number): string;
  onPressItem?(item: Item, index: number): void;
  onIndexChange?(index: number): void;
  /** Narrower than the row, to let the next item peek in. By default each fills it. */
  itemWidth?: number;
  startIndex?: number;
  style: StyleProp<ViewStyle>;
  ref?: Ref<CarouselRef>;
}

// With a mouse, the end of a drag also counts as a click on whatever is under it.
const DRAG_ECHO_MS = 120;

// The carousel hides all but its current item, so those who cannot swipe need these to move on.
const ARROW_KEYS: Record<string, 'prev' | 'next'> = { ArrowLeft: 'prev', ArrowRight: 'next' };
const SPOKEN_MOVES = [
  { name: 'next', label: 'Next' },
  { name: 'prev', label: 'Previous' },
];

/** Only a sideways drag is the carousel's, so the page still scrolls under a thumb. */
function claimSidewaysOnly(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = 'pan-y';
}

export function SwipeRow<Item>({
  items,
  renderItem,
  labelOf,
  onPressItem,
  onIndexChange,
  itemWidth,
  startIndex,
  style,
  ref,
}: SwipeRowProps<Item>): ReactNode {
  const movedAt = useRef(0);
  const carousel = useRef<CarouselRef>(null);
  const [current, setCurrent] = useState(startIndex ?? 0);
  const currentItem = useRef<View>(null);
  const steeredByKey = useRef(false);
  useImperativeHandle(ref, () => carousel.current!);

  function steer({ key }: KeyboardEvent): void {
    const move = ARROW_KEYS[key];
    steeredByKey.current = move !== undefined;
    if (move) carousel.current?.[move]();
  }

  useEffect(() => {
    if (steeredByKey.current) currentItem.current?.focus();
    steeredByKey.current = false;
  }, [current]);

  return (
    <Carousel
      ref={carousel}
      data={items}
      loop={false}
      itemSize={itemWidth}
      defaultIndex={startIndex}
      overscrollEnabled={false}
      renderWindowSize={5}
      style={style}
      onConfigurePanGesture={claimSidewaysOnly}
      onProgressChange={() => (movedAt.current = Date.now())}
      onSnapToItem={(index) => {
        setCurrent(index);
        onIndexChange?.(index);
      }}
      renderItem={({ item, index }) =>
        onPressItem ? (
          <Touchable
            aria-label={labelOf(item, index)}
            ref={index === current ? currentItem : undefined}
            tabIndex={index === current ? 0 : -1}
            onKeyDown={steer}
            accessibilityActions={SPOKEN_MOVES}
            onAccessibilityAction={({ nativeEvent }) =>
              carousel.current?.[nativeEvent.actionName as 'prev' | 'next']()
            }
            onPress={() => Date.now() - movedAt.current > DRAG_ECHO_MS && onPressItem(item, index)}
            style={{ flex: 1 }}
          >
            {renderItem(item, index)}
          </Touchable>
        ) : (
          <View accessible role="img" aria-label={labelOf(item, index)} style={{ flex: 1 }}>
            {renderItem(item, index)}
          </View>
        )
      }
    />
  );
}
