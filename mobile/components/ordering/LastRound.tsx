import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useOnline } from '@/hooks/online';
import { useLastRound } from '@/hooks/orders';
import { useSameAgain } from '@/hooks/same-again';
import { describeRound } from '@/utils/wording';

export function LastRound({ venueId }: { venueId: string }): ReactNode {
  const round = useLastRound(venueId);
  const sameAgain = useSameAgain();
  const online = useOnline();
  if (!round) return null;
  return (
    <Card style={{ padding: 12 }}>
      <Row gap={12}>
        <Column fill>
          <AppText variant="label">Your last round</AppText>
          <AppText variant="caption" numberOfLines={2}>
            {describeRound(round.lines)}
          </AppText>
        </Column>
        <Button
          label="Same again"
          icon="repeat"
          compact
          disabled={!online}
          busy={sameAgain.isPending}
          onPress={() => sameAgain.mutate(round)}
        />
      </Row>
    </Card>
  );
}
