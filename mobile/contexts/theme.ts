import { createContext } from 'react';
import type { PALETTES } from '@/constants/palette';

/** The system is asked once, at the root. Parts that each listened could end up in different themes. */
export const ThemeContext = createContext<keyof typeof PALETTES>('light');
