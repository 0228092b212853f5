import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useWhereabouts } from '@/hooks/position';
import { OPEN_SETTINGS, WHERE_TO_ALLOW } from '@/services/app-settings';

export function LocationOffer(): ReactNode {
  const { problem, askAgain } = useWhereabouts();
  const [askedInVain, setAskedInVain] = useState(false);
  if (!problem) return null;

  const enable = {
    label: 'Enable location',
    onPress: () => askAgain().then((found) => setAskedInVain(!found)),
  };
  const advice =
    problem === 'unavailable'
      ? 'We could not find your position. Check that location is switched on.'
      : `Allow location for Bluehour in ${WHERE_TO_ALLOW}.`;
  return (
    <Banner
      tone="blue"
      icon="navigate"
      title="See what is nearest"
      body={askedInVain ? advice : 'Without your location, venues are sorted by rating.'}
      actions={[
        problem === 'blocked' && OPEN_SETTINGS
          ? { ...OPEN_SETTINGS, label: 'Enable location in Settings' }
          : enable,
      ]}
    />
  );
}
