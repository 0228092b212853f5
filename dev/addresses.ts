import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupError } from './setup-error';

export const PORTS = { api: 4000, devServices: 4001, app: 8081 };

export interface Addresses {
  onLan: boolean;
  /** As written in URLs. */
  host: string;
  listenOn: string;
  api: string;
  devServices: string;
  /** A browser keeps one sign-in for each origin, so the app is offered on two. */
  guestApp: string;
  staffApp: string;
}

const LOOPBACK = '127.0.0.1';
const USAGE = 'Usage: npm run dev [-- --lan [ADDRESS]]';
const WIFI_NAME = /^(wl|wi-?fi|en0)/i;
const VIRTUAL_NAME = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tailscale|wg)/i;

function findWifiAddress(interfaces = networkInterfaces()): string {
  const candidates = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_NAME.test(name))
    .flatMap(([name, entries = []]) => entries.map((entry) => ({ name, ...entry })))
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  const best = candidates.find(({ name }) => WIFI_NAME.test(name)) ?? candidates[0];
  if (!best)
    throw new SetupError(`No Wi-Fi address found. Join a network, or name the address.\n${USAGE}`);
  return best.address;
}

/** From the command line: nothing, `--lan`, or `--lan ADDRESS`. */
export function chooseAddresses(args: string[]): Addresses {
  const match = /^(?:(--lan)(?:[ =](\S+))?)?$/.exec(args.join(' '));
  if (!match) throw new SetupError(USAGE);
  const [, flag, named] = match;
  if (named && !isIPv4(named))
    throw new SetupError(`"${named}" is not an address such as 192.168.1.20.`);

  const lanAddress = flag && (named ?? findWifiAddress());
  const host = lanAddress ?? 'localhost';
  return {
    onLan: Boolean(lanAddress),
    host,
    listenOn: lanAddress ?? LOOPBACK,
    api: `http://${host}:${PORTS.api}`,
    devServices: `http://${host}:${PORTS.devServices}`,
    guestApp: `http://${host}:${PORTS.app}`,
    staffApp: `http://${LOOPBACK}:${PORTS.app}`,
  };
}
