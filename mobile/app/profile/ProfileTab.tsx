import { type ReactNode, useState } from 'react';
import { AccountExits } from '@/components/profile/AccountExits';
import { AvatarCard } from '@/components/profile/AvatarCard';
import { DetailsSheet } from '@/components/profile/DetailsSheet';
import { EmailSheet } from '@/components/profile/EmailSheet';
import { FavouriteList } from '@/components/profile/FavouriteList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconFact } from '@/components/ui/Facts';
import { Hairline } from '@/components/ui/Layout';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useFavourites } from '@/hooks/favourites';
import { useAppNavigation } from '@/hooks/navigation';
import { useOwnProfile } from '@/hooks/profile';

export function ProfileTab({ mode }: { mode: 'Guest' | 'Staff' }): ReactNode {
  const navigation = useAppNavigation();
  const profile = useOwnProfile();
  const favourites = useFavourites();
  const [editing, setEditing] = useState<'details' | 'email'>();
  const stopEditing = (): void => setEditing(undefined);
  const otherMode = mode === 'Guest' ? 'Staff' : 'Guest';

  return (
    <Screen title="Profile" freshness={favourites}>
      <ScrollBody>
        <AvatarCard profile={profile} />
        {profile.staffVenueId && (
          <Button
            label={`Switch to ${otherMode.toLowerCase()} mode`}
            icon="swap-horizontal"
            variant="tinted"
            onPress={() => navigation.reset({ routes: [{ name: otherMode }] })}
          />
        )}
        <Card title="Your details">
          <IconFact
            icon="person-outline"
            label="Name"
            value={profile.displayName}
            onPress={() => setEditing('details')}
          />
          <Hairline />
          <IconFact
            icon="call-outline"
            label="Phone"
            value={profile.phone ?? 'Add a number'}
            onPress={() => setEditing('details')}
          />
          <Hairline />
          <IconFact
            icon="mail-outline"
            label="Email"
            value={profile.email}
            onPress={() => setEditing('email')}
          />
        </Card>
        {mode === 'Guest' && (
          <>
            <Card>
              <IconFact
                icon="receipt-outline"
                label="Tracking and receipts"
                value="My orders"
                onPress={() => navigation.navigate('Orders')}
              />
            </Card>
            <FavouriteList query={favourites} />
          </>
        )}
        <AccountExits />
      </ScrollBody>
      {editing === 'details' && <DetailsSheet profile={profile} onClose={stopEditing} />}
      {editing === 'email' && <EmailSheet currentEmail={profile.email} onClose={stopEditing} />}
    </Screen>
  );
}
