import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, GALLERY_OVERLAP } from '@/components/discover/Gallery';
import { VenueFacts } from '@/components/discover/VenueFacts';
import { VenueHeader } from '@/components/discover/VenueHeader';
import { WeeklyHours } from '@/components/discover/WeeklyHours';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FLOATING_ACTION_CLEARANCE, FloatingAction } from '@/components/ui/FloatingAction';
import { Column } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { GUTTER, TITLE_BAR_HEIGHT } from '@/constants/layout';
import { useOnline } from '@/hooks/online';
import { useWhereabouts } from '@/hooks/position';
import { useVenue } from '@/hooks/venues';
import { failedWith } from '@/services/api';
import type { RootScreenProps } from '@/types/navigation';

export function VenueScreen({ route, navigation }: RootScreenProps<'Venue'>): ReactNode {
  const query = useVenue(route.params.venueId, useWhereabouts().position);
  const online = useOnline();
  const [cardsTop, setCardsTop] = useState(Infinity);
  const [overPhoto, setOverPhoto] = useState(true);
  const headerHeight = useSafeAreaInsets().top + TITLE_BAR_HEIGHT;
  const venue = failedWith(query.error, 'not_found') ? undefined : query.data;

  if (!venue) {
    return (
      <Screen title="Venue" pushed>
        <ScrollBody>
          <NotLoaded query={query} cards={1} photoHeight={240} />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Column fill>
      <VenueHeader venue={venue} freshness={query} overPhoto={overPhoto} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setOverPhoto(nativeEvent.contentOffset.y + headerHeight < cardsTop)
        }
      >
        <Gallery venue={venue} />
        <Column
          gap={16}
          style={styles.cards}
          onLayout={({ nativeEvent }) => setCardsTop(nativeEvent.layout.y)}
        >
          <VenueFacts venue={venue} />
          {venue.description !== '' && (
            <Card title="About" gap={8}>
              <AppText>{venue.description}</AppText>
            </Card>
          )}
          <WeeklyHours hours={venue.openingHours} />
        </Column>
      </ScrollView>
      {venue.hoursListed && (
        <FloatingAction
          icon="calendar"
          label="Reserve"
          disabled={!online}
          detail={online ? undefined : 'Offline. Reserving needs a connection.'}
          onPress={() =>
            navigation.navigate('Reserve', { venueId: venue.id, venueName: venue.name })
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cards: {
    marginTop: -GALLERY_OVERLAP,
    paddingHorizontal: GUTTER,
    paddingBottom: FLOATING_ACTION_CLEARANCE,
  },
});
