import { storedWidthFor } from '@bluehour/core/image-widths';

/** Pictures end in .webp and are stored at several widths. Avatars end in .jpg and have one. */
export function isMediaKey(text: string): boolean {
  return /^[\da-f]{32}\.(webp|jpg)$/.test(text);
}

export function isAvatarKey(key: string): boolean {
  return key.endsWith('.jpg');
}

export function objectNameOf(key: string, pixels = Infinity): string {
  return isAvatarKey(key) ? `avatars/${key}` : `pictures/${storedWidthFor(pixels)}/${key}`;
}
