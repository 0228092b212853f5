import { z } from 'zod';
import type { EndpointTable } from './endpoint';

const deployment = z.object({
  currency: z.string(),
  currencySymbol: z.string(),
  currencyDigits: z.int(),
  supportEmail: z.string(),
  socialProviders: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type Deployment = z.infer<typeof deployment>;

export const systemEndpoints = {
  'GET /health': {
    summary: 'Whether this process can reach its database',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  'GET /config': {
    summary: "This deployment's currency, support address and social providers",
    access: 'public',
    reply: deployment,
  },
  'GET /openapi.json': {
    summary: 'This document',
    access: 'public',
    reply: z.object({ openapi: z.string() }),
  },
} as const satisfies EndpointTable;
