import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { id, instant, pageOf, pageQuery } from './fields';

/** What a notice is about, which decides the screen that a tap opens. */
export const NOTICE_KINDS = ['order', 'reservation', 'staff_order', 'staff_reservation'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const notice = z.object({
  id,
  kind: z.enum(NOTICE_KINDS),
  subjectId: id,
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = z.infer<typeof notice>;

export const noticeEndpoints = {
  'GET /notices': {
    summary: "The caller's notices, newest first",
    access: 'account',
    query: pageQuery,
    reply: pageOf(notice).extend({ unread: z.int() }),
  },
  'POST /notices/read': {
    summary: 'Mark one notice read, or all of them when no id is given',
    access: 'account',
    body: z.object({ id: id.optional() }),
  },
} as const satisfies EndpointTable;
