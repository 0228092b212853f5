import { LIMITS } from '@bluehour/core/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

export type PhotoSource = 'gallery' | 'camera';

export class CameraRefused extends Error {
  override message = 'Bluehour is not allowed to use the camera.';
}

/** The middle square of the photo, at the avatar's size. */
async function squareJpegOf(uri: string): Promise<string> {
  // Measured after decoding, since the picker's own figures may ignore the photo's rotation.
  const photo = await ImageManipulator.manipulate(uri).renderAsync();
  const side = Math.min(photo.width, photo.height);
  const square = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((photo.width - side) / 2),
      originY: Math.floor((photo.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: LIMITS.avatarPixels, height: LIMITS.avatarPixels })
    .renderAsync();
  return (await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

/** The upload for a new avatar, or null when the person backs out. */
export async function pickAvatar(source: PhotoSource): Promise<FormData | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw new CameraRefused();
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const picked = (await launch({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] }))
    .assets?.[0];
  if (!picked) return null;

  const uri = await squareJpegOf(picked.uri).catch(() => {
    throw new Error('That file is not a photo that we can read. Choose a JPEG or PNG.');
  });
  const form = new FormData();
  // React Native uploads a file by its address; a browser needs the bytes.
  const part =
    Platform.OS === 'web'
      ? await (await fetch(uri)).blob()
      : { uri, name: 'avatar.jpg', type: 'image/jpeg' };
  form.append('avatar', part as Blob);
  return form;
}
