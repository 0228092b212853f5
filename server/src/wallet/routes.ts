import type { walletEndpoints } from '@bluehour/core/api/wallet';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { listTransactions, readTransaction } from './history';
import { RETURN_PAGE, RETURN_PAGE_HEADERS } from './return-page';
import { applyCardEvent } from './settle-top-up';
import { startTopUp } from './start-top-up';
import { readWallet } from './wallets';

export function walletRoutes(context: ServerContext): Handlers<typeof walletEndpoints> {
  const { db, cards } = context;
  return {
    'GET /wallet': ({ caller }) => readWallet(db, caller.id),
    'GET /wallet/transactions': ({ caller, query }) =>
      listTransactions(db, caller.id, query.cursor),
    'GET /wallet/transactions/:id': ({ caller, params }) =>
      readTransaction(db, caller.id, params.id),
    'POST /wallet/topups': ({ caller, body, stamp }) =>
      startTopUp(context, caller.id, body.amountMinor, stamp),
    'GET /wallet/topups/return': ({ response }) =>
      response.set(RETURN_PAGE_HEADERS).send(RETURN_PAGE),
    'POST /webhooks/card': async ({ body, request }) => {
      await applyCardEvent(context, cards.readEvent(body, request.headers));
      return { received: true };
    },
  };
}
