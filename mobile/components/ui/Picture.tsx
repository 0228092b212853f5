import { storedWidthFor } from '@bluehour/core/image-widths';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { PixelRatio, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '@/contexts/services';
import { usePalette } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface PictureProps {
  imageKey: string | null;
  /** About how wide it is shown, in points, which picks the size to load. */
  width: number;
  /** Shown while it loads, and where there is no photo. */
  icon?: IconName;
  /** Shows the whole image instead of filling the frame. */
  whole?: boolean;
  /** Where there is no photo, stays grey rather than drawing the eye. */
  quiet?: boolean;
  label?: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// Beyond this density a photo costs bytes and looks no sharper.
const MAX_DENSITY = 2;

export function Picture({
  imageKey,
  width,
  icon = 'wine-outline',
  whole,
  quiet,
  label = '',
  style,
  children,
}: PictureProps): ReactNode {
  const { api } = useServices();
  const colors = usePalette();
  const reducedMotion = useReducedMotion();
  const pixels = storedWidthFor(width * Math.min(PixelRatio.get(), MAX_DENSITY));
  return (
    <Column centered style={[styles.frame, !whole && { backgroundColor: colors.skeleton }, style]}>
      {!imageKey && !quiet && (
        <LinearGradient colors={[colors.dusk, colors.primary]} style={StyleSheet.absoluteFill} />
      )}
      <Icon
        name={icon}
        size={Math.min(48, width / 2.2)}
        color={imageKey || quiet ? 'faint' : 'white'}
      />
      {imageKey ? (
        <Image
          source={api.imageUrl(imageKey, pixels)}
          recyclingKey={imageKey}
          contentFit={whole ? 'contain' : 'cover'}
          cachePolicy="memory-disk"
          transition={reducedMotion ? 0 : 150}
          accessibilityLabel={label}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </Column>
  );
}

export function Thumbnail({
  imageKey,
  size,
  round,
  icon,
}: Pick<PictureProps, 'imageKey' | 'icon'> & { size: number; round?: boolean }): ReactNode {
  return (
    <Picture
      imageKey={imageKey}
      icon={icon}
      width={size}
      style={{ width: size, height: size, borderRadius: round ? size / 2 : 12 }}
    />
  );
}

/** Darkens the foot of a photo, so that white text reads on any picture. */
export function PhotoFade(): ReactNode {
  const colors = usePalette();
  return (
    <LinearGradient
      colors={[colors.clear, colors.deepScrim]}
      locations={[0.35, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
