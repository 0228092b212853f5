import type { Venue } from '@bluehour/core/api/venues';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { type Freshness, OfflineBanner } from '@/components/ui/OfflineBanner';
import { SlideIn } from '@/components/ui/SlideIn';
import { themedStyles, usePalette } from '@/hooks/theme';
import { FavouriteButton } from './FavouriteButton';

interface VenueHeaderProps {
  venue: Venue;
  freshness: Freshness;
  overPhoto: boolean;
}

/** Two buttons floating on the photo, which become a titled bar once text scrolls under them. */
export function VenueHeader({ venue, freshness, overPhoto }: VenueHeaderProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();

  return (
    <View style={styles.header}>
      {focused && overPhoto && <StatusBar style="light" />}
      <Row style={[styles.buttons, { paddingTop: top + 10 }]}>
        {overPhoto ? (
          <LinearGradient
            colors={[colors.deepScrim, colors.clear]}
            style={[styles.shade, { height: top * 1.5 }]}
          />
        ) : (
          <SlideIn from="above" style={[StyleSheet.absoluteFill, styles.bar]} />
        )}
        <IconButton
          icon="arrow-back"
          ground={overPhoto ? 'scrim' : 'clear'}
          label="Back"
          onPress={navigation.goBack}
        />
        {!overPhoto && (
          <AppText variant="title" fill numberOfLines={1}>
            {venue.name}
          </AppText>
        )}
        <FavouriteButton venue={venue} overPhoto={overPhoto} />
      </Row>
      <OfflineBanner of={freshness} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  buttons: {
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingBottom: 10,
    pointerEvents: 'box-none',
  },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  bar: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
}));
