import { isIPv6 } from 'node:net';

const IPV6_GROUPS = 8;
const NETWORK_GROUPS = 4;

/** What limits count as one IP address. On IPv6 one customer holds a whole /64, and can pick any of it. */
export function networkOf(ip: string): string {
  const address = ip.replace(/^::ffff:(?=\d+\.)|%.*/gi, '');
  if (!isIPv6(address)) return address;

  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const leftOut = Array<string>(IPV6_GROUPS - head.length - tail.length).fill('0');
  return [...head, ...leftOut, ...tail]
    .slice(0, NETWORK_GROUPS)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
