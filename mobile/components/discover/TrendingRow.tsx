import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { PhotoFade, Picture } from '@/components/ui/Picture';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { GUTTER, RADIUS } from '@/constants/layout';
import { useColumnWidth } from '@/hooks/column-width';
import { useAppNavigation } from '@/hooks/navigation';
import { useTrending } from '@/hooks/venues';
import { OpenBadge } from './VenueCard';

export function TrendingRow(): ReactNode {
  const navigation = useAppNavigation();
  const width = useColumnWidth();
  const venues = useTrending().data?.items;
  const tileWidth = Math.min(280, width - 64);
  if (!venues?.length) return null;

  return (
    <Column gap={12} role="group" aria-label="Trending">
      <AppText variant="title" heading={2}>
        Trending
      </AppText>
      <SwipeRow
        items={venues}
        itemWidth={tileWidth + 12}
        style={[styles.row, { width }]}
        labelOf={({ name }, index) => `Trending number ${index + 1}: ${name}`}
        onPressItem={({ id }) => navigation.navigate('Venue', { venueId: id })}
        renderItem={(venue, index) => (
          <Picture
            imageKey={venue.coverKey}
            width={tileWidth}
            style={[styles.tile, { width: tileWidth }]}
          >
            <PhotoFade />
            <OpenBadge state={venue} />
            <Column style={styles.caption}>
              <AppText variant="tag" color="white">
                No. {index + 1} right now
              </AppText>
              <AppText variant="title" color="white" numberOfLines={1}>
                {venue.name}
              </AppText>
            </Column>
          </Picture>
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { height: 160, marginHorizontal: -GUTTER },
  tile: { flex: 1, marginLeft: GUTTER, borderRadius: RADIUS.large },
  caption: { position: 'absolute', left: 14, right: 14, bottom: 12 },
});
