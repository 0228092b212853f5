import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app. A secret counts only with this mark, which an uninstall erases.
const markOf = (key: string): string => `secret-kept:${key}`;

export const secretStore = {
  async read(key: string): Promise<string | null> {
    const marked = await AsyncStorage.getItem(markOf(key));
    return marked ? SecureStore.getItemAsync(key, options) : null;
  },
  async write(key: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(key, value, options);
    await AsyncStorage.setItem(markOf(key), 'yes');
  },
  erase: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
