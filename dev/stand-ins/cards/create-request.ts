import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { MERCHANT } from './merchant';
import { Refusal } from './refusal';

const schema = z.strictObject({
  payment_id: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .default(() => `pay_${randomBytes(13).toString('hex')}`),
  amount: z.int().nonnegative().optional(),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional(),
  profile_id: z.string().default(MERCHANT.profileId),
  payment_link: z.boolean().default(false),
  confirm: z.boolean().default(false),
  capture_method: z.literal('automatic').optional(),
  authentication_type: z.enum(['three_ds', 'no_three_ds']).optional(),
  allowed_payment_method_types: z.array(z.enum(['credit', 'debit'])).optional(),
  session_expiry: z.int().default(900),
  return_url: z.url().optional(),
  description: z.string().optional(),
  metadata: z.looseObject({}).optional(),
  payment_link_config: z.looseObject({}).optional(),
});

export type CreateRequest = ReturnType<typeof readCreateRequest>;

/** Refuses what Hyperswitch refuses, with the same status and code. */
export function readCreateRequest(body: unknown) {
  const { data: request, error } = schema.safeParse(body);
  if (error) throw new Refusal(400, 'IR_06', z.prettifyError(error));

  const { amount, currency } = request;
  if (amount === undefined || currency === undefined) {
    throw new Refusal(400, 'IR_04', 'Missing required param: amount and currency');
  }
  const rule = brokenRule(request);
  if (rule) throw new Refusal(422, 'IR_06', rule);
  if (request.profile_id !== MERCHANT.profileId) {
    throw new Refusal(404, 'HE_02', 'Business profile does not exist in our records');
  }
  return { ...request, amount, currency };
}

function brokenRule(request: z.infer<typeof schema>): string | null {
  const { payment_link, confirm, return_url = '', session_expiry } = request;
  if (payment_link && confirm) return 'Cannot confirm a payment while creating a payment link';
  if (payment_link && !return_url) return 'return_url must be sent while creating a payment link';
  if (return_url.length > 2048) return 'return_url must be at most 2048 characters long';
  if (session_expiry < 60 || session_expiry > 7_890_000) return 'session_expiry is out of range';
  return null;
}
