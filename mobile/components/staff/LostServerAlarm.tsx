import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { GUTTER } from '@/constants/layout';
import { useSpokenOnIos } from '@/hooks/announce';
import { useNow } from '@/hooks/now';
import { useHasLostServer } from '@/hooks/shift-alerts';
import { usePalette } from '@/hooks/theme';
import { describeAge } from '@/utils/wording';

const ALARM = 'Offline: new orders are not arriving';

/** A quiet queue and a dead one must never look alike. */
export function LostServerAlarm({ queue }: { queue: UseQueryResult }): ReactNode {
  const { dangerFill } = usePalette();
  const ageMs = useNow(Date.now) - queue.dataUpdatedAt;
  const lost = useHasLostServer(queue);
  useSpokenOnIos(lost ? ALARM : undefined);
  if (!lost) return null;

  return (
    <Row
      gap={14}
      role="alert"
      aria-live="assertive"
      style={{ padding: GUTTER, backgroundColor: dangerFill }}
    >
      <Icon name="cloud-offline" size={32} color="white" />
      <Column fill>
        <AppText variant="title" color="white">
          {ALARM}
        </AppText>
        <AppText variant="detail" color="white">
          {queue.dataUpdatedAt > 0 && `Last updated ${describeAge(ageMs)}. `}Check the Wi-Fi. We
          keep trying.
        </AppText>
      </Column>
    </Row>
  );
}
