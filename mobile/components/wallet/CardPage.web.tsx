import { useToast } from '@/contexts/toasts';
import type { CardPageControl } from './CardPage';

/** A window of its own: in a frame, the page's last redirect would replace the whole app. */
export function useCardPage(): CardPageControl {
  const showToast = useToast();

  async function open(address: Promise<string | null>): Promise<void> {
    const popup = window.open('', '_blank', 'popup,width=460,height=760');
    const url = await address;
    if (!url) return popup?.close();
    if (!popup) {
      return void showToast({
        tone: 'amber',
        title: 'Your browser blocked the card page',
        body: 'Tap here to open it.',
        onPress: () => window.open(url, '_blank', 'noopener'),
      });
    }
    // The card page gets no handle on the app.
    popup.opener = null;
    popup.location.replace(url);
  }

  return { open, view: null };
}
