import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

// React renders at the end of each step, and a render may start the next request or timer.
const STEPS = 6;

/** Moves the fake clock on. By default far enough for a screen to load or a sheet to leave. */
export async function letPass(ms = 600) {
  for (let step = 0; step < STEPS; step++)
    await act(() => jest.advanceTimersByTimeAsync(ms / STEPS));
}

export async function tap(name: string | RegExp, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await letPass();
}

/** By label, since the tab bar gives its buttons another role on each platform. */
export async function openTab(title: string) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${title}(, \\d+ waiting)?$`)));
  await letPass();
}

export async function typeInto(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await letPass();
}

export const heading = (name: string) => screen.queryByRole('heading', { name });
export const camera = () => screen.UNSAFE_queryByType('CameraView')?.props;
export const cardPage = () => screen.UNSAFE_queryByType('WebView')?.props;

export async function scan(data: string) {
  await act(async () => camera().onBarcodeScanned({ data }));
  await letPass();
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await letPass();
}

/** As a trip to Settings does, and on Android any permission prompt. */
export async function leaveAndReturn() {
  for (const state of ['background', 'active']) {
    await act(async () => {
      for (const [event, listener] of AppState.addEventListener.mock.calls)
        if (event === 'change') listener(state);
    });
    await letPass();
  }
}
