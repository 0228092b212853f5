import { format } from 'node:util';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync } from 'expo-location';
import { deleteItemAsync } from 'expo-secure-store';
import { NOW } from '../stand-ins/canned-records';
import { GRANTED } from './permissions';

let complaints: string[];

beforeEach(async () => {
  jest.clearAllMocks();
  jest.setSystemTime(Date.parse(NOW));
  await AsyncStorage.clear();
  await deleteItemAsync('session');
  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  getForegroundPermissionsAsync.mockResolvedValue(GRANTED);

  complaints = [];
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  // The local push service logs each notice.
  jest.spyOn(console, 'info').mockImplementation(() => {});
});

afterEach(() => {
  expect(complaints).toEqual([]);
});
