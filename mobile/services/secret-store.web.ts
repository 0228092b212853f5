/** A browser has no keychain, so the origin's own storage is the nearest thing. */
export const secretStore = {
  read: async (key: string): Promise<string | null> => localStorage.getItem(key),
  write: async (key: string, value: string): Promise<void> => localStorage.setItem(key, value),
  erase: async (key: string): Promise<void> => localStorage.removeItem(key),
};
