import type { Venue } from '@bluehour/core/api/venues';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useFavourites, useSetFavourite } from '@/hooks/favourites';

export function FavouriteButton({
  venue,
  overPhoto,
}: {
  venue: Venue;
  overPhoto?: boolean;
}): ReactNode {
  const liked = useFavourites().data?.some(({ id }) => id === venue.id) ?? false;
  const setFavourite = useSetFavourite();
  return (
    <IconButton
      icon={liked ? 'heart' : 'heart-outline'}
      color={liked ? 'danger' : undefined}
      ground={overPhoto && !liked ? 'scrim' : 'surface'}
      label={liked ? `Remove ${venue.name} from favourites` : `Add ${venue.name} to favourites`}
      onPress={() => setFavourite({ venue, liked: !liked })}
    />
  );
}
