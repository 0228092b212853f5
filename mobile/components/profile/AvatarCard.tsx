import type { Profile } from '@bluehour/core/api/accounts';
import { wallDateOf } from '@bluehour/core/wall-time';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, Spinner } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Thumbnail } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { useChangeAvatar } from '@/hooks/profile';
import { themedStyles, usePalette } from '@/hooks/theme';
import { OPEN_SETTINGS } from '@/services/app-settings';
import { CameraRefused, type PhotoSource } from '@/services/avatar-photo';

export function AvatarCard({ profile }: { profile: Profile }): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const change = useChangeAvatar();
  const [choosing, setChoosing] = useState(false);
  const joined = wallDateOf(profile.createdAt);

  function pickFrom(source: PhotoSource): void {
    setChoosing(false);
    change.mutate(source);
  }

  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[colors.dusk, colors.primary]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.band}
      />
      <Touchable
        aria-label="Change your photo"
        aria-busy={change.isPending}
        onPress={() => setChoosing(true)}
      >
        <View style={styles.ring}>
          <Thumbnail imageKey={profile.avatarKey} icon="person" size={104} round />
        </View>
        <Column centered style={styles.cameraBadge}>
          {change.isPending ? (
            <Spinner color="white" />
          ) : (
            <Icon name="camera" size={18} color="white" />
          )}
        </Column>
      </Touchable>
      <Column>
        <AppText variant="figure" centered>
          {profile.displayName}
        </AppText>
        <AppText variant="detail" centered>
          {profile.staffVenueName
            ? `Staff at ${profile.staffVenueName}`
            : `Joined ${joined.month} ${joined.year}`}
        </AppText>
      </Column>
      {change.error && (
        <Banner
          tone="red"
          title="Your photo was not changed"
          body={change.error.message}
          actions={change.error instanceof CameraRefused ? [OPEN_SETTINGS] : []}
        />
      )}
      {choosing && (
        <Sheet title="Your photo" onClose={() => setChoosing(false)}>
          <Button
            label="Choose from gallery"
            icon="images-outline"
            variant="secondary"
            onPress={() => pickFrom('gallery')}
          />
          <Button
            label="Take a photo"
            icon="camera-outline"
            variant="secondary"
            onPress={() => pickFrom('camera')}
          />
        </Sheet>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { alignItems: 'center', paddingTop: 32, overflow: 'hidden' },
  band: { position: 'absolute', top: 0, left: 0, right: 0, height: 88 },
  ring: { padding: 4, borderRadius: RADIUS.round, backgroundColor: colors.surface },
  cameraBadge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 38,
    height: 38,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
