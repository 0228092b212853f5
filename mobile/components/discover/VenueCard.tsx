import type { OpenState, Venue } from '@bluehour/core/api/venues';
import { describeOpenState } from '@bluehour/core/open-state';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Picture, Thumbnail } from '@/components/ui/Picture';
import { Pill } from '@/components/ui/Pill';
import { GUTTER, RADIUS, SHADOW } from '@/constants/layout';
import { useColumnWidth } from '@/hooks/column-width';
import { useAppNavigation } from '@/hooks/navigation';
import { useNow } from '@/hooks/now';
import { describeDistance } from '@/utils/wording';

function OpenPill({ state: { hoursListed, openNow } }: { state: OpenState }): ReactNode {
  return (
    hoursListed && <Pill label={openNow ? 'Open' : 'Closed'} tone={openNow ? 'green' : 'grey'} />
  );
}

/** Sits in a photo's top right corner. */
export function OpenBadge({ state }: { state: OpenState }): ReactNode {
  return (
    <View style={styles.badge}>
      <OpenPill state={state} />
    </View>
  );
}

export function VenueCard({ venue }: { venue: Venue }): ReactNode {
  const navigation = useAppNavigation();
  const width = useColumnWidth() - 2 * GUTTER;
  const now = useNow();
  return (
    <Card
      gap={0}
      style={styles.card}
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
    >
      {venue.coverKey && (
        <Picture imageKey={venue.coverKey} width={width} style={styles.cover}>
          <OpenBadge state={venue} />
        </Picture>
      )}
      <Column gap={12} style={styles.body}>
        <Row gap={12}>
          {!venue.coverKey && <Thumbnail imageKey={null} size={48} />}
          <Column fill gap={4}>
            <AppText variant={venue.coverKey ? 'headline' : 'title'} numberOfLines={2}>
              {venue.name}
            </AppText>
            <Row gap={6}>
              <Icon name="location" size={14} />
              <AppText variant="detail" numberOfLines={2}>
                {venue.addressText}
              </AppText>
            </Row>
          </Column>
          {!venue.coverKey && <OpenPill state={venue} />}
        </Row>
        <Hairline />
        <Row gap={10}>
          {venue.rating === null ? (
            <Pill tag tone="grey" label="Not rated" />
          ) : (
            <Pill tag tone="amber" icon="star" label={venue.rating.toFixed(1)} />
          )}
          <AppText variant="detail" fill>
            {describeOpenState(venue, now)}
          </AppText>
          {venue.distanceMetres !== null && (
            <AppText variant="label" color="body">
              {describeDistance(venue.distanceMetres)}
            </AppText>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 0,
    borderWidth: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.feature,
    boxShadow: SHADOW.feature,
  },
  cover: { height: 190 },
  body: { padding: 16 },
  badge: { position: 'absolute', top: 12, right: 12 },
});
