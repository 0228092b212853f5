import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** The only way back from a permission refused for good. A page cannot open a browser's settings. */
export const OPEN_SETTINGS =
  Platform.OS === 'web'
    ? undefined
    : { label: 'Open Settings', onPress: (): void => void openSettings() };

export const WHERE_TO_ALLOW = OPEN_SETTINGS ? 'Settings' : "your browser's site settings";
