import { z } from 'zod';
import { EMAIL_PATTERN, LIMITS, PHONE_PATTERN } from '../limits';
import type { EndpointTable } from './endpoint';
import { id, instant, text } from './fields';

export const emailAddress = text(LIMITS.emailLength)
  .toLowerCase()
  .regex(EMAIL_PATTERN, 'Enter a valid email address');

const profile = z.object({
  id,
  displayName: z.string(),
  phone: z.string().nullable(),
  email: z.string(),
  avatarKey: z.string().nullable(),
  role: z.enum(['guest', 'staff']),
  staffVenueId: id.nullable(),
  staffVenueName: z.string().nullable(),
  createdAt: instant,
});
export type Profile = z.infer<typeof profile>;

const signedIn = z.object({ token: z.string(), profile });
export type SignedIn = z.infer<typeof signedIn>;

const challenge = z.object({ challengeId: id });
const codeAnswer = challenge.extend({
  code: text(LIMITS.signInCodeDigits).regex(/^\d{6}$/, 'Enter the six digits from the email'),
});

const byProvider = z.object({ provider: z.string() });
const urlSafe = (min: number, max: number): z.ZodString =>
  z
    .string()
    .min(min)
    .max(max)
    .regex(/^[\w.~-]+$/);
const providerCallback = z.object({ state: urlSafe(1, 200) }).catchall(z.string());

const socialOutcome = z.discriminatedUnion('status', [
  signedIn.extend({ status: z.literal('signed_in') }),
  /** Our own email code comes first. Passing `linkToken` with it links the identity. */
  z.object({
    status: z.literal('email_needed'),
    linkToken: z.string(),
    email: z.string().nullable(),
  }),
]);
export type SocialOutcome = z.infer<typeof socialOutcome>;

/** One entry of `details.blocks` in a `deletion_blocked` error. */
export interface DeletionBlock {
  kind: 'balance' | 'open_order' | 'pending_top_up';
  message: string;
}

export const accountEndpoints = {
  'POST /auth/email/start': {
    summary: 'Email a sign-in code',
    access: 'public',
    body: z.object({ email: emailAddress }),
    reply: challenge,
  },
  'POST /auth/email/verify': {
    summary: 'Trade the code for a session',
    access: 'public',
    body: codeAnswer.extend({ linkToken: urlSafe(1, 8000).optional() }),
    reply: signedIn,
  },
  'GET /auth/oidc/:provider/start': {
    summary: 'Send the browser to a social provider',
    access: 'public',
    params: byProvider,
    query: z.object({
      code_challenge: urlSafe(43, 43),
      code_challenge_method: z.literal('S256'),
      state: urlSafe(1, 200),
      redirect_uri: z.string(),
    }),
    status: 303,
  },
  'GET /auth/oidc/:provider/callback': {
    summary: 'Where a provider sends the browser back',
    access: 'public',
    params: byProvider,
    query: providerCallback,
    status: 303,
  },
  'POST /auth/oidc/:provider/callback': {
    summary: 'The same, for a provider that posts a form',
    access: 'public',
    params: byProvider,
    encoding: 'form',
    body: providerCallback,
    status: 303,
  },
  'POST /auth/oidc/exchange': {
    summary: 'Trade the one-time code for a session. A second use ends that session',
    access: 'public',
    body: z.object({ code: urlSafe(1, 200), codeVerifier: urlSafe(43, 128) }),
    reply: socialOutcome,
  },
  'POST /auth/sign-out': { summary: 'End this session', access: 'account' },
  'GET /me': { summary: "The caller's profile", access: 'account', reply: profile },
  'PATCH /me': {
    summary: 'Change the display name or phone number',
    access: 'account',
    body: z.object({
      displayName: text(LIMITS.displayNameLength).min(1, 'Enter a name').optional(),
      phone: text(40).regex(PHONE_PATTERN, 'Enter a valid phone number').nullish(),
    }),
    reply: profile,
  },
  'POST /me/email/start': {
    summary: 'Email a code to a new address',
    access: 'account',
    body: z.object({ email: emailAddress }),
    reply: challenge,
  },
  'POST /me/email/verify': {
    summary: 'Confirm the new address with its code',
    access: 'account',
    body: codeAnswer,
    reply: profile,
  },
  'DELETE /me': { summary: 'Delete the account', access: 'account' },
  'POST /me/avatar': {
    summary: 'Replace the avatar with the JPEG or PNG in the field `avatar`',
    access: 'account',
    encoding: 'multipart',
    reply: profile,
  },
  'PUT /me/push-token': {
    summary: "Store this device's push token",
    access: 'account',
    body: z.object({
      token: z.string().regex(/^[!-~]{1,1024}$/, 'Not a device token'),
      platform: z.enum(['ios', 'android']),
    }),
  },
} as const satisfies EndpointTable;
