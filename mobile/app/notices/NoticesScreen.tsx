import type { Notice } from '@bluehour/core/api/notices';
import type { ReactNode } from 'react';
import { NoticeRow } from '@/components/notices/NoticeRow';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useMarkNoticesRead, useNoticeHistory } from '@/hooks/notices';
import { useOnline } from '@/hooks/online';
import { useOpenNotice } from '@/hooks/open-notice';

export function NoticesScreen(): ReactNode {
  const notices = useNoticeHistory();
  const markRead = useMarkNoticesRead();
  const openNotice = useOpenNotice();
  const online = useOnline();

  function open({ id, kind, subjectId, read }: Notice): void {
    if (!read) markRead.mutate({ id });
    openNotice({ kind, id: subjectId });
  }

  return (
    <Screen
      title="Notices"
      pushed
      freshness={notices}
      headerRight={
        Boolean(notices.data?.unread) && (
          <Button
            label="Mark all read"
            variant="link"
            compact
            disabled={!online}
            busy={markRead.isPending}
            onPress={() => markRead.mutate({})}
          />
        )
      }
    >
      <PagedList
        query={notices}
        renderItem={(notice) => <NoticeRow notice={notice} onPress={() => open(notice)} />}
        empty={{
          icon: 'notifications-outline',
          title: 'No notices yet',
          hint: 'News of your orders and bookings will appear here.',
        }}
      />
    </Screen>
  );
}
