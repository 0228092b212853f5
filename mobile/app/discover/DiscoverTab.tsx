import { type ReactNode, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { LocationOffer } from '@/components/discover/LocationOffer';
import { TrendingRow } from '@/components/discover/TrendingRow';
import { VenueCard } from '@/components/discover/VenueCard';
import { NoticeBell } from '@/components/notices/NoticeBell';
import { AppText } from '@/components/ui/AppText';
import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Screen, Toolbar } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SEARCH_PAUSE_MS } from '@/constants/timings';
import { useWhereabouts } from '@/hooks/position';
import { useVenueList } from '@/hooks/venues';

export function DiscoverTab(): ReactNode {
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), SEARCH_PAUSE_MS);
  const [openNow, setOpenNow] = useState(false);
  const { position } = useWhereabouts();
  const venues = useVenueList(search, openNow, position);

  function showAll(): void {
    setTyped('');
    setOpenNow(false);
  }

  const nothingListed = venues.data ? venues.data.items.length === 0 : !venues.isFetching;
  const narrowed = search !== '' || openNow;
  return (
    <Screen
      title="Discover"
      subtitle="Where to tonight?"
      headerRight={<NoticeBell />}
      freshness={venues}
    >
      <Toolbar>
        <Row>
          <SearchField label="Search venues" value={typed} onChange={setTyped} />
          <Choice
            role="checkbox"
            label="Open now"
            chosen={openNow}
            onPress={() => setOpenNow(!openNow)}
          />
        </Row>
      </Toolbar>
      <PagedList
        query={venues}
        topWhen={`${search} ${openNow}`}
        gap={20}
        skeleton={{ photoHeight: 160 }}
        renderItem={(venue) => <VenueCard venue={venue} />}
        header={
          !search &&
          !nothingListed && (
            <>
              {!openNow && <TrendingRow />}
              <LocationOffer />
              <AppText variant="title" heading={2}>
                {venues.data?.from ? 'Near you' : 'Top rated'}
              </AppText>
            </>
          )
        }
        empty={{
          icon: 'beer-outline',
          title: 'No venues found',
          hint: narrowed
            ? 'Try another name, or look at them all.'
            : 'New places are on their way. Check back soon.',
          action: narrowed ? { label: 'Show all venues', onPress: showAll } : undefined,
        }}
      />
    </Screen>
  );
}
