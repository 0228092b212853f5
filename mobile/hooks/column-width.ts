import { useWindowDimensions } from 'react-native';
import { PHONE_WIDTH } from '@/constants/layout';

/** How wide the guest app's column is. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, PHONE_WIDTH);
}
