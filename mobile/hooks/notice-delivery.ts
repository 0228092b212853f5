import { MINUTE_MS } from '@bluehour/core/wall-time';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '@/contexts/services';
import { useToast } from '@/contexts/toasts';
import type { NoticeHandler, PushNotice } from '@/services/push';
import { serverNow } from '@/services/server-clock';
import { useLatestNotices } from './notices';
import { useOpenNotice } from './open-notice';
import { useRefresh } from './queries';

const FRESH_MS = MINUTE_MS;

/** Shows each new notice once as a banner, whether push or polling brings it first. */
export function useNoticeBanners(isOnScreen: (subject: PushNotice['subject']) => boolean): void {
  const { push } = useServices();
  const showToast = useToast();
  const openNotice = useOpenNotice();
  const refreshSubjects = useRefresh('orders', 'reservations', 'wallet');
  const refreshNotices = useRefresh('notices');
  const latest = useLatestNotices().data?.items;
  const knownIds = useRef<Set<string>>(null);
  const shownBy = useRef(new Map<string, 'push' | 'poll'>());
  const lastBanner = useRef<{ subjectId: string; takeDown(): void }>(null);

  const showBanner = useEffectEvent(
    ({ title, body, subject }: PushNotice, source: 'push' | 'poll') => {
      const text = [subject.id, title, body].join();
      const earlierSource = shownBy.current.get(text);
      if (earlierSource && earlierSource !== source) return void shownBy.current.delete(text);
      shownBy.current.set(text, source);
      refreshSubjects();
      // Older news of the same thing would contradict the screen under it.
      if (lastBanner.current?.subjectId === subject.id) lastBanner.current.takeDown();
      if (isOnScreen(subject)) return;
      const takeDown = showToast({ tone: 'blue', title, body, onPress: () => openNotice(subject) });
      lastBanner.current = { subjectId: subject.id, takeDown };
    },
  );

  const onPush = useEffectEvent<NoticeHandler>((notice, how) => {
    refreshNotices();
    if (how === 'tapped') openNotice(notice.subject);
    else showBanner(notice, 'push');
  });
  useEffect(() => push.onNotice((notice, how) => onPush(notice, how)), [push]);

  useEffect(() => {
    if (!latest) return;
    const known = knownIds.current;
    knownIds.current = new Set(latest.map(({ id }) => id));
    const arrived = latest.filter(
      ({ id, read, createdAt }) =>
        known && !known.has(id) && !read && serverNow() - Date.parse(createdAt) < FRESH_MS,
    );
    for (const { title, body, kind, subjectId } of arrived.reverse())
      showBanner({ title, body, subject: { kind, id: subjectId } }, 'poll');
  }, [latest]);
}
