import type { VenueDetail } from '@bluehour/core/api/venues';
import { describeOpenState } from '@bluehour/core/open-state';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RuledRow } from '@/components/ui/Facts';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Hairline, Row } from '@/components/ui/Layout';
import { RADIUS, SHADOW } from '@/constants/layout';
import type { ToneName } from '@/constants/palette';
import { useToast } from '@/contexts/toasts';
import { useAppNavigation } from '@/hooks/navigation';
import { useNow } from '@/hooks/now';
import { describeDistance } from '@/utils/wording';

const SHORT_NAME_LENGTH = 22;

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
      <AppText variant={venue.name.length > SHORT_NAME_LENGTH ? 'headline' : 'display'} heading={1}>
        {venue.name}
      </AppText>
      <Row gap={12}>
        <IconCircle name="location" tone="blue" size={36} />
        <AppText variant="detail" color="body" fill>
          {venue.addressText}
        </AppText>
        <IconButton icon="copy-outline" color="accent" label="Copy address" onPress={copyAddress} />
      </Row>
      <Hairline />
      <RuledRow>
        <Highlight
          icon="time"
          tone={venue.openNow ? 'green' : 'grey'}
          text={describeOpenState(venue, now)}
        />
        {venue.rating === null ? (
          <Highlight icon="star-outline" tone="grey" text="Not rated yet" />
        ) : (
          <Highlight icon="star" tone="amber" text={`${venue.rating.toFixed(1)} out of 5`} />
        )}
        {venue.distanceMetres !== null && (
          <Highlight
            icon="walk"
            tone="violet"
            text={`${describeDistance(venue.distanceMetres)} away`}
          />
        )}
      </RuledRow>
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

function Highlight({
  icon,
  tone,
  text,
}: {
  icon: IconName;
  tone: ToneName;
  text: string;
}): ReactNode {
  return (
    <>
      <IconCircle name={icon} tone={tone} size={36} />
      <AppText variant="label" centered style={styles.highlight}>
        {text}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: RADIUS.hero, boxShadow: SHADOW.feature },
  highlight: { marginVertical: 3 },
});
