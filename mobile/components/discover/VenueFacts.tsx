import type { VenueDetail } from '@bluehour/core/api/venues';
import { describeOpenState } from '@bluehour/core/open-state';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { RADIUS, SHADOW } from '@/constants/layout';
import { useToast } from '@/contexts/toasts';
import { useAppNavigation } from '@/hooks/navigation';
import { useNow } from '@/hooks/now';
import { describeDistance } from '@/utils/wording';

export function VenueFacts({ venue }: { venue: VenueDetail }): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const now = useNow();

  async function copyAddress(): Promise<void> {
    const copied = await setStringAsync(venue.addressText);
    showToast(
      copied
        ? { title: 'Address copied' }
        : { tone: 'red', title: 'The address could not be copied' },
    );
  }

  return (
    <Card style={styles.card}>
      <AppText variant="display" heading={1}>
        {venue.name}
      </AppText>
      <Row gap={12}>
        <IconCircle name="location" tone="blue" size={36} />
        <Column fill>
          <AppText>{venue.addressText}</AppText>
          {venue.distanceMetres !== null && (
            <AppText variant="detail">{describeDistance(venue.distanceMetres)} away</AppText>
          )}
        </Column>
        <IconButton icon="copy-outline" color="accent" label="Copy address" onPress={copyAddress} />
      </Row>
      <Row gap={12}>
        <IconCircle name="time" tone={venue.openNow ? 'green' : 'grey'} size={36} />
        <AppText fill>{describeOpenState(venue, now)}</AppText>
      </Row>
      <Row gap={12} style={styles.lastFact}>
        <IconCircle name="star" tone="amber" size={36} />
        <AppText fill>
          {venue.rating === null ? 'Not rated yet' : `Rated ${venue.rating.toFixed(1)} out of 5`}
        </AppText>
      </Row>
      <Button
        label="See the menu"
        icon="wine-outline"
        variant="tinted"
        compact
        onPress={() => navigation.navigate('Menu', { venueId: venue.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: RADIUS.hero, boxShadow: SHADOW.feature },
  lastFact: { marginBottom: 4 },
});
