import { createHmac } from 'node:crypto';

/** The one account at the stand-in processor. */
export const MERCHANT = {
  id: 'm_bluehour',
  profileId: 'pro_bluehour',
  connector: 'local_acquirer',
  apiKey: 'dev_card_api_key_that_moves_no_money',
  webhookKey: 'dev_card_webhook_key_that_moves_no_money',
};

export function sign(text: string): string {
  return createHmac('sha512', MERCHANT.webhookKey).update(text).digest('hex');
}
