import type { NoticeKind } from '@bluehour/core/api/notices';

export interface PushNotice {
  title: string;
  body: string;
  subject: { kind: NoticeKind; id: string };
}

/** `received` is a notice that came while the app was open; `tapped` is one that opened it. */
export type NoticeHandler = (notice: PushNotice, how: 'received' | 'tapped') => void;

export interface PushService {
  /** The device's token, or null when push is refused or not to be had. It never rejects. */
  register(): Promise<string | null>;
  /** Returns the way to stop listening. */
  onNotice(handler: NoticeHandler): () => void;
}
