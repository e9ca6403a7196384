import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus, type LayoutRectangle } from 'react-native';

import { ListenerSet } from '../fakes/listener-set';

/** One cycle renders once. A screen needs one for each query that depends on an earlier query or effect. */
const RENDER_CYCLE_COUNT = 8;

const appStateListeners = new ListenerSet<AppStateStatus>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: appStateListeners.addListener(listener) }));
});

/** Advances the fake clock by `durationMs`, then runs the queries and renders that follow from it. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let cycleIndex = 0; cycleIndex < RENDER_CYCLE_COUNT; cycleIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Runs `action`, such as a call on a fake, and then the updates that it causes. */
export async function runAction(action: () => unknown) {
  await act(async () => {
    await action();
  });
  await advanceTime();
}

export async function pressByRole(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await runAction(() => fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** A tab has the button role on iOS and the tab role on Android, so this queries by label. */
export async function pressTab(title: string) {
  const tab = await screen.findByLabelText(title);
  await runAction(() => fireEvent.press(tab));
}

/** Replaces the text of the field with the accessibility label `label`. */
export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await runAction(() => fireEvent.changeText(field, text));
}

/** Calls the `onLayout` of `element`, or of its nearest ancestor that has one. */
export function reportLayout(element: Parameters<typeof fireEvent>[0], layout: Partial<LayoutRectangle>) {
  return runAction(() => fireEvent(element, 'layout', { nativeEvent: { layout } }));
}

export function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  return runAction(() => appStateListeners.emitEvent(status));
}

/** Has an effect only under the Android preset. */
export function pressHardwareBack() {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
