import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const required = z.string({ error: 'is required' });
const address = (protocol: RegExp, example: string) =>
  required.pipe(z.url({ protocol, error: `must be an address such as ${example}` }));
const webAddress = address(/^https?$/, 'https://host').transform((url) => url.replace(/\/+$/, ''));
const wholeNumber = (min: number) =>
  z.coerce
    .number('must be a number')
    .int('must be a whole number')
    .min(min, `must be at least ${min}`);

const json = z.string().transform((value, context): unknown => {
  try {
    return JSON.parse(value);
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
});

const privateKey = z.string().refine((pem) => {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}, 'must be the text of the .p8 file');

const oidcProvider = z
  .object({
    id: required.regex(/^[a-z\d-]+$/, 'must be lower-case letters, digits and hyphens'),
    name: required.min(1),
    issuer: address(/^https?$/, 'https://host'),
    clientId: required.min(1),
    clientSecret: z.string().optional(),
    apple: z.object({ teamId: required, keyId: required, privateKey }).optional(),
    pkce: z.boolean().default(true),
  })
  .refine((provider) => provider.clientSecret ?? provider.apple, 'needs clientSecret or apple');

export const databaseSettings = z.object({
  DATABASE_URL: required.refine(
    // PostgreSQL's addresses, unlike others, may name a user and no host.
    (url) => /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@host/')),
    'must be an address such as postgres://user:password@host/database',
  ),
  CURRENCY: required
    .toUpperCase()
    .refine(
      (code) => Intl.supportedValuesOf('currency').includes(code),
      'must be an ISO 4217 code such as EUR',
    ),
});

export const mediaSettings = z
  .object({
    MEDIA_DIR: z.string().optional(),
    MEDIA_BUCKET: z.string().optional(),
    S3_ENDPOINT: webAddress.optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().default(''),
    S3_SECRET_ACCESS_KEY: z.string().default(''),
  })
  .superRefine((settings, context) => {
    const complain = (name: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    if (!settings.MEDIA_BUCKET) {
      if (!settings.MEDIA_DIR) complain('MEDIA_DIR', 'is required, or MEDIA_BUCKET');
      return;
    }
    if (settings.MEDIA_DIR) complain('MEDIA_DIR', 'cannot be set together with MEDIA_BUCKET');
    for (const name of ['S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const) {
      if (!settings[name]) complain(name, 'is required with MEDIA_BUCKET');
    }
  });
export type MediaSettings = z.infer<typeof mediaSettings>;

export const serverSettings = databaseSettings
  .extend({
    PUBLIC_URL: webAddress,
    SECRET_KEY: required.min(32, 'must have at least 32 characters'),
    SUPPORT_EMAIL: required.includes('@', 'must be an email address'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
    MAIL_FROM: required.includes('@', 'must hold an email address'),
    CARD_API_URL: webAddress,
    CARD_API_KEY: required,
    CARD_WEBHOOK_KEY: required,
    CARD_PROFILE_ID: z.string().optional(),
    CARD_ALLOW_TEST_CONNECTORS: z.stringbool('must be true or false').default(false),
    PUSH_GATEWAY_URL: webAddress.optional(),
    APP_ID: z
      .string()
      .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/, 'must look like com.example.app')
      .default('app.bluehour'),
    OIDC_PROVIDERS: json
      .pipe(
        z
          .array(oidcProvider)
          .refine(
            (list) => new Set(list.map(({ id }) => id)).size === list.length,
            'repeats an id',
          ),
      )
      .default([]),
    CORS_ORIGINS: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      // Browsers send an origin in exactly this form, and it is compared as text.
      .pipe(z.array(webAddress.transform((url) => new URL(url).origin)))
      .default([]),
    PORT: wholeNumber(0).max(65_535, 'must be at most 65535').default(4000),
    HOST: z.string().optional(),
    TRUST_PROXY: wholeNumber(0).default(0),
    REQUESTS_PER_MINUTE: wholeNumber(1).default(1200),
    DATABASE_POOL_SIZE: wholeNumber(1).default(10),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
  })
  .and(mediaSettings);
export type ServerSettings = z.infer<typeof serverSettings>;

export class SettingsError extends Error {}

/** Reports every bad setting at once. An empty value counts as unset. */
export function readSettings<Settings>(
  shape: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const result = shape.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new SettingsError(['These settings need attention:', ...problems].join('\n'));
}
