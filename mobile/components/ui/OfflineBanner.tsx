import type { ReactNode } from 'react';
import { GUTTER } from '@/constants/layout';
import { useNow } from '@/hooks/now';
import { useOnline } from '@/hooks/online';
import { themedStyles } from '@/hooks/theme';
import { describeAge } from '@/utils/wording';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export interface Freshness {
  /** By the phone's clock. 0 when nothing has loaded. */
  dataUpdatedAt: number;
  isRefetchError: boolean;
  isFetchedAfterMount: boolean;
}

/** Says when a screen is showing saved data, and how old that is. */
export function OfflineBanner({ of }: { of?: Freshness }): ReactNode {
  const online = useOnline();
  const stale = of?.isRefetchError && of.isFetchedAfterMount;
  return (
    (!online || stale) && (
      <Strip title={online ? 'Could not refresh' : 'Offline'} savedAt={of?.dataUpdatedAt} />
    )
  );
}

function Strip({ title, savedAt }: { title: string; savedAt?: number }): ReactNode {
  const styles = useStyles();
  const ageMs = useNow(Date.now) - (savedAt ?? 0);
  return (
    <Row role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-offline" size={18} color="amber" />
      <AppText variant="label" color="amber">
        {title}
      </AppText>
      <AppText variant="detail" color="amber" fill>
        {savedAt ? `Last updated ${describeAge(ageMs)}` : 'Waiting for a connection'}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.tones.amber.line,
    backgroundColor: colors.tones.amber.fill,
  },
}));
