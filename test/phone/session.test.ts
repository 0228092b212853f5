import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { FIXED_TOKEN } from './stand-ins/fixed-sign-in';
import { launch, launchSignedIn } from './support/launch';
import { heading, openTab, tap, typeInto } from './support/steps';

test('signing in by email keeps the token in the secure store and nowhere else', async () => {
  await launch();
  await typeInto('Email', 'fixed@bluehour.test');
  await tap('Email me a code');
  await typeInto('Six-digit code', '123456');

  expect(heading('Discover')).toBeOnTheScreen();
  expect(await getItemAsync('session')).toContain(FIXED_TOKEN);
  const plainStorage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainStorage)).toContain('The Lantern');
  expect(JSON.stringify(plainStorage)).not.toContain(FIXED_TOKEN);
});

test('the session survives a restart, and signing out erases it', async () => {
  await launchSignedIn();
  screen.unmount();
  await launch();
  await openTab('Profile');
  await tap('Sign out');
  await tap('Yes, sign out');

  expect(heading('Bluehour')).toBeOnTheScreen();
  expect(await getItemAsync('session')).toBeNull();
});

test('a fresh install starts at Sign in, though the keychain outlived the last one', async () => {
  await launchSignedIn();
  screen.unmount();
  await AsyncStorage.clear();
  await launch();

  expect(heading('Bluehour')).toBeOnTheScreen();
});
