import { LIMITS } from '@bluehour/core/limits';
import type { ReceivedMail } from './stand-ins/inbox';

const CODE = new RegExp(`\\b\\d{${LIMITS.signInCodeDigits}}\\b`);

export function signInCodeOf({ subject }: ReceivedMail): string | undefined {
  return CODE.exec(subject)?.[0];
}
