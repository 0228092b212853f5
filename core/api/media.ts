import { z } from 'zod';
import type { EndpointTable } from './endpoint';

export const mediaEndpoints = {
  'GET /media/:key': {
    summary: 'An image, at the smallest stored width that covers `w`',
    access: 'public',
    params: z.object({ key: z.string() }),
    query: z.object({ w: z.coerce.number<number>().int().positive().optional() }),
    status: 200,
  },
} as const satisfies EndpointTable;
