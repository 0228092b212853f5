import type { Venue } from '@bluehour/core/api/venues';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FavouriteButton } from '@/components/discover/FavouriteButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { Thumbnail } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/navigation';

export function FavouriteList({ query }: { query: UseQueryResult<Venue[]> }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card title="Favourites" label="Favourites">
      {!query.data && <NotLoaded query={query} cards={1} />}
      {query.data?.length === 0 && (
        <AppText variant="detail">
          No favourites yet. Tap the heart on a venue to keep it here.
        </AppText>
      )}
      {query.data?.map((venue) => (
        <Row key={venue.id}>
          <Touchable
            style={{ flex: 1 }}
            onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
          >
            <Row gap={12}>
              <Thumbnail imageKey={venue.coverKey} size={56} />
              <Column fill>
                <AppText variant="strong" numberOfLines={1}>
                  {venue.name}
                </AppText>
                <AppText variant="detail" numberOfLines={1}>
                  {venue.addressText}
                </AppText>
              </Column>
            </Row>
          </Touchable>
          <FavouriteButton venue={venue} />
        </Row>
      ))}
    </Card>
  );
}
