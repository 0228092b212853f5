import type { KeyboardEvent } from 'react';

// Props that react-native-web hands to the page, and React Native's types leave out.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    onKeyDown?(event: KeyboardEvent): void;
  }
}
