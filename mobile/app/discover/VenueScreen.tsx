import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FavouriteButton } from '@/components/discover/FavouriteButton';
import { Gallery, GALLERY_OVERLAP } from '@/components/discover/Gallery';
import { VenueFacts } from '@/components/discover/VenueFacts';
import { WeeklyHours } from '@/components/discover/WeeklyHours';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FLOATING_ACTION_CLEARANCE, FloatingAction } from '@/components/ui/FloatingAction';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { GUTTER } from '@/constants/layout';
import { useOnline } from '@/hooks/online';
import { useWhereabouts } from '@/hooks/position';
import { usePalette } from '@/hooks/theme';
import { useVenue } from '@/hooks/venues';
import type { RootScreenProps } from '@/types/navigation';

export function VenueScreen({ route, navigation }: RootScreenProps<'Venue'>): ReactNode {
  const query = useVenue(route.params.venueId, useWhereabouts().position);
  const online = useOnline();
  const focused = useIsFocused();
  const colors = usePalette();
  const { top } = useSafeAreaInsets();
  const venue = query.data;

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
      {focused && <StatusBar style="light" />}
      <LinearGradient
        colors={[colors.deepScrim, colors.clear]}
        style={[styles.overlay, { height: top * 1.5 }]}
      />
      <Row style={[styles.overlay, styles.buttons, { top: top + 10 }]}>
        <IconButton icon="arrow-back" ground="scrim" label="Back" onPress={navigation.goBack} />
        <FavouriteButton venue={venue} overPhoto />
      </Row>
      <ScrollView>
        <Gallery venue={venue} />
        <Column gap={16} style={styles.cards}>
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
  overlay: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  buttons: { justifyContent: 'space-between', paddingHorizontal: GUTTER },
  cards: {
    marginTop: -GALLERY_OVERLAP,
    paddingHorizontal: GUTTER,
    paddingBottom: FLOATING_ACTION_CLEARANCE,
  },
});
