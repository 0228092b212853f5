import type { ToneName } from '@/constants/palette';
import { createRequiredContext } from './required-context';

export interface Toast {
  title: string;
  body?: string;
  tone?: Extract<ToneName, 'green' | 'blue' | 'amber' | 'red'>;
  /** For the few moments worth a cheer. */
  festive?: boolean;
  onPress?(): void;
}

/** Returns the way to take that toast down early. */
type ShowToast = (toast: Toast) => () => void;

export const [ToastContext, useToast] = createRequiredContext<ShowToast>('toasts');
