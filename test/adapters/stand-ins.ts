import { createHyperswitch } from '@bluehour/server/adapters/card/hyperswitch';
import { onTestFinished } from 'vitest';
import { startStandIns } from '../../dev/stand-ins/start-stand-ins';
import { startScriptedServer } from './scripted-server';

/** Stand-ins for one test, with a recorder (`api`) in the place of the Bluehour server. */
export async function standInsForTest(options = {}) {
  const api = await startScriptedServer([200]);
  const standIns = await startStandIns({ port: 0, apiUrl: api.url, ...options });
  onTestFinished(standIns.stop);
  return { ...standIns, api };
}

export function hyperswitchAt(apiUrl, options = {}) {
  return createHyperswitch({
    apiUrl,
    apiKey: 'test-api-key',
    webhookKey: 'test-hash-key',
    allowTestConnectors: false,
    now: () => new Date(),
    ...options,
  });
}

/** A checkout for 20.00, opened through the adapter. */
export async function openedCheckout(options = {}) {
  const { settings, cards, api } = await standInsForTest(options);
  const processor = hyperswitchAt(settings.CARD_API_URL, {
    apiKey: settings.CARD_API_KEY,
    webhookKey: settings.CARD_WEBHOOK_KEY,
    ...options,
  });
  const reference = processor.newReference();
  const request = { reference, amountMinor: 2000, currency: 'EUR', returnUrl: `${api.url}/back` };
  const opened = await processor.openCheckout(request);
  const events = () => api.requests.map(({ body, headers }) => processor.readEvent(body, headers));
  const state = async () => (await processor.findPayment(reference)).state;
  return { settings, cards, api, processor, reference, request, opened, events, state };
}
