import type { ToneName } from '@/constants/palette';
import { createRequiredContext } from './required-context';

export interface Toast {
  title: string;
  body?: string;
  tone?: Extract<ToneName, 'green' | 'blue' | 'amber' | 'red'>;
  onPress?(): void;
}

export const [ToastContext, useToast] = createRequiredContext<(toast: Toast) => void>('toasts');
