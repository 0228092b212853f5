import QRCode from 'qrcode';
import { type Addresses, PORTS } from './addresses';
import { DEMO_TABLE, DEMO_VENUE } from './seed/content/venues';

export async function printWelcome(addresses: Addresses, appCompiles: boolean): Promise<void> {
  console.log(`
${appCompiles ? 'Bluehour is ready.' : 'The server is ready, but the app does not compile. Expo’s log says why.'}

  Start here      ${addresses.devServices}  (test logins, inbox, cards, QR codes)
  App, as guest   ${addresses.guestApp}
  App, as staff   ${addresses.staffApp}
  API             ${addresses.api}
  Table code      ${DEMO_TABLE.qrCode}  (${DEMO_TABLE.label} at ${DEMO_VENUE.name})
`);
  if (addresses.onLan) {
    const expoUrl = `exp://${addresses.host}:${PORTS.app}`;
    console.log(await QRCode.toString(expoUrl, { type: 'terminal', small: true }));
    console.log(`On a phone with Expo Go, scan this or open ${expoUrl}, and sign in by email.`);
    console.log('Anyone on this network can read the inbox and use the test logins.\n');
  }
  console.log('Sign-in codes appear here. Ctrl-C stops everything.\n');
}
