import type { systemEndpoints } from '@bluehour/core/api/system';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { describeApi } from './openapi';

export function systemRoutes({
  db,
  currency,
  settings,
  identityProviders,
}: ServerContext): Handlers<typeof systemEndpoints> {
  let apiDescription: ReturnType<typeof describeApi> | undefined;
  return {
    'GET /health': async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    },
    'GET /config': () => ({
      currency: currency.code,
      currencySymbol: currency.symbol,
      currencyDigits: currency.digits,
      supportEmail: settings.SUPPORT_EMAIL,
      socialProviders: identityProviders.map(({ id, name }) => ({ id, name })),
    }),
    'GET /openapi.json': () => (apiDescription ??= describeApi(settings.PUBLIC_URL)),
  };
}
