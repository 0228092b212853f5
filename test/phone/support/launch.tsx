import { render } from '@testing-library/react-native';
import { Root } from '@/app/Root';
import { createLocalPush } from '../../../dev/phone/local-push';
import { createCannedApi } from '../stand-ins/canned-api';
import { createFixedSignIn } from '../stand-ins/fixed-sign-in';
import { letPass, tap } from './steps';

/** Starts the app on whatever the phone has stored so far. */
export async function launch({ push = createLocalPush(), ...records } = {}) {
  const api = createCannedApi(records);
  render(<Root services={{ api, push, signIn: createFixedSignIn(api.records.profile) }} />);
  await letPass();
  return { api, push };
}

export async function launchSignedIn(options = {}) {
  const services = await launch(options);
  await tap('Continue with Apple');
  return services;
}
