import { createContext } from 'react';

/** Tells the sheet around a component whether a dialog covers it. Null outside any sheet. */
export const SheetContext = createContext<((covered: boolean) => void) | null>(null);
