import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { launchSignedIn } from './support/launch';
import { REFUSED_FOR_GOOD } from './support/permissions';
import { openTab, tap } from './support/steps';

// Node's own would turn a file's address into the text "[object Object]".
globalThis.FormData = PhoneFormData;

const editor = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => ({
    width: 3000,
    height: 4000,
    saveAsync: async () => ({ uri: 'file:///cache/square.jpg' }),
  }),
};

beforeEach(() => {
  ImageManipulator.manipulate.mockReturnValue(editor);
});

async function changePhoto(source: string) {
  const { api } = await launchSignedIn();
  await openTab('Profile');
  await tap('Change your photo');
  await tap(source);
  return api.requestsTo('POST /me/avatar');
}

test("a photo's middle square goes up at 512 px, as a named file part", async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
  const [{ body }] = await changePhoto('Choose from gallery');

  expect(editor.crop).toHaveBeenCalledWith({ originX: 0, originY: 500, width: 3000, height: 3000 });
  expect(editor.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
  expect(body.getParts()).toMatchObject([
    {
      uri: 'file:///cache/square.jpg',
      headers: {
        'content-disposition': 'form-data; name="avatar"; filename="avatar.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

test('backing out of the picker sends nothing and is no error', async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await changePhoto('Choose from gallery')).toEqual([]);
  expect(screen.queryByText('Your photo was not changed')).not.toBeOnTheScreen();
});

test('a refused camera offers Settings', async () => {
  Picker.requestCameraPermissionsAsync.mockResolvedValue(REFUSED_FOR_GOOD);
  await changePhoto('Take a photo');
  await tap('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
});
