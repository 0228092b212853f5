import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';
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
    <Column gap={6}>
      <Banner
        tone="blue"
        icon="navigate"
        title="See what is nearest"
        link={
          problem === 'blocked' && OPEN_SETTINGS
            ? { ...OPEN_SETTINGS, label: enable.label }
            : enable
        }
      />
      {askedInVain && (
        <AppText variant="detail" role="alert">
          {advice}
        </AppText>
      )}
    </Column>
  );
}
